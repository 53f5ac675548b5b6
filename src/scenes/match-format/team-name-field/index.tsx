import {useState, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';

import {FieldError} from 'components/FieldError';
import {TeamSwatch} from 'components/TeamSwatch';
import {useTranslation} from 'i18n';
import {isTeamNameValid, MAX_TEAM_NAME_LENGTH} from 'rules/match';
import type {Team} from 'rules/types';
import {colors} from 'theme/colors';
import {MAX_FONT_SCALE} from 'theme/metrics';

import {styles} from './styles';

interface Props {
  team: Team;
  name: string;
  onChange(name: string): void;
}

export function TeamNameField({team, name, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const [isTooLong, setIsTooLong] = useState(false);
  const defaultName = t(`team.${team.side}`);

  function handleChangeText(text: string): void {
    const isValid = isTeamNameValid(text);
    setIsTooLong(!isValid);
    if (isValid) {
      onChange(text);
    }
  }

  return (
    <View style={styles.column}>
      <View style={[styles.field, isTooLong && styles.invalidField]}>
        <TeamSwatch colorId={team.colorId} />
        <TextInput
          testID={`team-name-input-${team.side}`}
          aria-label={t('format.teamName', {team: defaultName})}
          value={name}
          onChangeText={handleChangeText}
          placeholder={defaultName}
          placeholderTextColor={colors.textSecondary}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
      </View>
      {isTooLong && (
        <FieldError
          message={t('format.nameTooLong', {max: MAX_TEAM_NAME_LENGTH})}
        />
      )}
    </View>
  );
}
