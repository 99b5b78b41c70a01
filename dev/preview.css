@font-face {
  font-family: NotoSansJP-Regular;
  src: url('../assets/fonts/NotoSansJP-Regular.ttf');
}
@font-face {
  font-family: NotoSansJP-Bold;
  src: url('../assets/fonts/NotoSansJP-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  font:
    14px NotoSansJP-Regular,
    sans-serif;
  color: #0e172b;
}
#phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  overflow: clip;
}

.panel {
  display: none;
}
.panel h2 {
  margin: 0;
  font: 16px NotoSansJP-Bold;
}
.panel p {
  margin: 0;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.panel :is(select, input, button) {
  min-height: 30px;
  font: inherit;
}
.panel select {
  width: 120px;
}

.tray {
  position: fixed;
  top: 8px;
  right: 8px;
  display: grid;
  gap: 8px;
  width: min(340px, 100% - 16px);
}
.tray button {
  display: grid;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: white;
  box-shadow: 0 2px 12px #0005;
  font: inherit;
  text-align: left;
}

.date-input {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #8a93a3;
  border-radius: 4px;
  font: calc(16px * var(--text-scale, 1)) NotoSansJP-Regular;
}

@media (min-width: 900px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #dfe3ea;
  }
  #phone {
    box-sizing: border-box;
    width: 390px;
    height: min(844px, 100dvh - 32px);
    padding-top: 24px;
    border-radius: 24px;
    background: #1f3a89;
    box-shadow: 0 8px 32px #0e172b33;
  }
  .panel {
    display: grid;
    gap: 8px;
    width: 290px;
    max-height: calc(100dvh - 64px);
    padding: 16px;
    overflow: auto;
    border-radius: 8px;
    background: white;
  }
}
