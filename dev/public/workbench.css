.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 24px;
  overflow: auto;
  background: #e4e7df;
  color: #2c2c2c;
  font:
    14px/20px system-ui,
    sans-serif;
}

.phone-frame {
  position: relative;
}

.system-bars {
  position: absolute;
  inset: 6px;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 30px 0 40px;
  font-size: 15px;
  font-weight: 600;
}

.home-indicator {
  width: 134px;
  height: 5px;
  margin: 8px auto;
  border-radius: 3px;
}

.phone-frame iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 60px, 844px);
  border: 6px solid #22251f;
  border-radius: 48px;
  background: #f5f5f5;
}

.workbench aside {
  display: grid;
  gap: 12px;
  width: 340px;
}

.workbench h1 {
  margin: 0;
  font:
    500 24px/32px Georgia,
    serif;
}

.workbench section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
}

.workbench section[role='alertdialog'] {
  outline: 2px solid #8a5a1c;
  background: #faf0de;
}

.workbench h2 {
  color: #646862;
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.workbench :is(h2, p, ol) {
  width: 100%;
  margin: 0;
}

.workbench ol {
  display: grid;
  gap: 4px;
  max-height: 180px;
  padding: 0;
  overflow: auto;
  list-style: none;
}

.workbench :is(button, a) {
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: #edf1ea;
  color: #45553e;
  font: inherit;
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}
