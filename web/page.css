@font-face {
  font-family: Poppins-Regular;
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #f6f6f6;
}
#root {
  display: flex;
}

.icon {
  position: relative;
  font-family: MaterialDesignIcons;
  font-weight: normal;
  text-align: start;
  -webkit-user-select: none;
  user-select: none;
}

/* A table's head stays in view, and would hide the row that the arrows go up to. */
[data-row] [tabindex] {
  scroll-margin: 56px;
}
[data-row] [role='row']:hover {
  filter: brightness(0.97);
}
[role='row']:has([role='cell'] > [role='button']:focus-visible) {
  outline: 2px solid;
  outline-offset: -2px;
}
[role='cell'] > [role='button'] {
  outline: none;
}
