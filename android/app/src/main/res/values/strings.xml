<resources>
    <string name="app_name">Referee Watch</string>
</resources>
