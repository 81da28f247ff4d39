html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

body.phone {
  overflow: hidden;
  user-select: none;
}

body.phone * {
  scrollbar-width: none;
}

/* Linux would otherwise fall back to a font that has only a few of the Tamil letters. */
[style*='line-height']:not([style*='font-family']) {
  font-family: -apple-system, Roboto, Arial, 'Noto Sans Tamil', sans-serif !important;
}

/* A phone mirrors `textAlign: 'left'` with the layout direction of the text's parent. */
[dir='rtl']:not([style*='text-align']),
[style*='direction: rtl']:not([style*='text-align']) {
  --layout-start: right;
}

[style*='direction: ltr']:not([style*='text-align']) {
  --layout-start: left;
}

[style*='text-align: left']:not(input, textarea) {
  text-align: var(--layout-start, left) !important;
}

.switch {
  display: flex;
  box-sizing: border-box;
  width: 51px;
  padding: 2px;
  border-radius: 16px;
}

.switch::after {
  content: '';
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: #fff;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%);
}

.date-time-picker {
  padding: 16px;
  border: 1px solid #868b83;
  border-radius: 14px;
  background: none;
  font: 20px NotoSansRegular;
  text-align: center;
}
