@font-face {
  font-family: Nunito-Bold;
  src: url('/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: Nunito-Black;
  src: url('/fonts/Nunito-Black.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #000;
  color-scheme: dark;
}

#root {
  display: flex;
}

/* A phone has no text selection, tap highlight or permanent scroll bar. */
* {
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  scrollbar-width: none;
}

/* Yoga does not shrink an icon to make room for its neighbour. */
svg {
  flex-shrink: 0;
}

input {
  user-select: text;
  outline: none;
}

/* A dialog moves the focus to its backdrop. */
[aria-hidden='true'] {
  outline: none;
}

/* As on a phone, a vertical list leaves horizontal swipes to the gesture handler. */
[data-testid='punishment-log'] *,
[data-testid='time-wheel'] * {
  touch-action: pan-y;
}

/* react-native-web ignores `snapToOffsets`. */
[data-testid$='-wheel'] div {
  scroll-snap-type: y mandatory;
}
[data-testid='wheel-item'] {
  scroll-snap-align: center;
}

.desktop {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #23252b;
  color: #fff;
  font:
    16px Nunito-Bold,
    sans-serif;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #000;
  border-radius: 32px;
  background: #000;
}

.desktop aside {
  width: 260px;
  display: grid;
  gap: 14px;
}
.desktop h1 {
  margin: 0;
  font:
    22px Nunito-Black,
    sans-serif;
}
.desktop p {
  margin: 0;
  color: #a3a6ae;
  font-size: 14px;
}
.desktop label {
  display: flex;
  gap: 10px;
  align-items: center;
  cursor: pointer;
}
.desktop input {
  width: 18px;
  height: 18px;
  accent-color: #d81b23;
}

.desktop button {
  padding: 12px;
  border: 1px solid #55585f;
  border-radius: 14px;
  background: #17181c;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
