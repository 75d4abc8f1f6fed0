@font-face {
  font-family: Inter-Regular;
  src: url('../../src/shared/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/shared/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/shared/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  justify-content: center;
  height: 100vh;
  margin: 0;
  overflow: hidden;
  background: #39435a;
}
#phone {
  display: flex;
  width: 100%;
  max-width: 430px;
}
#controls {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 260px;
  padding: 24px 32px;
  color: white;
  font: 14px Inter-Regular;
}
#controls button {
  padding: 10px;
  font: inherit;
  text-align: left;
}

@media (max-width: 740px) {
  #controls {
    display: none;
  }
}
