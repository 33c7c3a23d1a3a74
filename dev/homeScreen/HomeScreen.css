.desktop {
  display: flex;
  height: 100%;
  color: light-dark(#1f2733, #eaeef5);
  font:
    13px Figtree-Medium,
    sans-serif;
  background: linear-gradient(
    150deg,
    light-dark(#9dbbe3, #16233c),
    light-dark(#d5c7e6, #2c2446) 55%,
    light-dark(#f0d8cc, #3d2632)
  );
}

.phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 48px);
  margin-left: 24px;
  border: 8px solid #10141b;
  border-radius: 36px;
}

.home-screen {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 24px;
  padding: 24px 13px;
  overflow: auto;
}

.widgets,
.panels {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px 22px;
}

.phone + .home-screen {
  padding: 24px;
}

.widget {
  margin: 0;
}

.widget figcaption {
  margin: 6px 8px 0;
}

.column {
  display: grid;
  gap: 16px;
}

.lock-screen {
  display: grid;
  justify-items: center;
  padding: 6px 8px;
  background: #162238;
  border-radius: 22px;
}

.lock-screen figcaption {
  display: none;
}

.panel {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 16px;
  background: light-dark(#ffffffb3, #181e29b3);
  border: 0;
  border-radius: 20px;
}

.panel legend {
  float: left;
  font:
    15px Figtree-SemiBold,
    sans-serif;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.panel :is(input, select, button) {
  padding: 4px 8px;
  font: inherit;
}
