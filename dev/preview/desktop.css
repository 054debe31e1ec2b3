.desktop {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  color-scheme: light dark;
  background: light-dark(#dcddd6, #080a09);
  color: light-dark(#23261f, #f6f7f3);
  font: 14px 'Segoe UI';
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #2b2e29;
  border-radius: 52px;
  box-shadow: 0 24px 60px #0004;
}

.desktop aside {
  box-sizing: border-box;
  width: 346px;
  max-height: calc(100vh - 24px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 22px;
  background: light-dark(#fff, #1a201c);
}

.desktop h1 {
  margin: 0;
  font-size: 18px;
}

.desktop h2 {
  margin: 18px 0 4px;
  color: light-dark(#62655c, #aab3ab);
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.desktop :is(label, a) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}

.desktop a {
  color: light-dark(#1f6650, #8fd9bc);
  font-weight: 600;
}

.desktop :where(select, button, input[type='text']) {
  box-sizing: border-box;
  width: 186px;
  height: 30px;
  padding: 0 8px;
  border: 1px solid #8a8c84;
  border-radius: 8px;
  font: inherit;
}

.desktop button {
  width: 100%;
  margin-top: 4px;
}

.desktop input:focus-visible {
  outline: auto;
}
