/* What a phone does by itself. */
body {
  word-break: keep-all;
}

/* Fields draw their own focus border. */
input:focus,
textarea:focus {
  outline: none;
}

.wall-time-picker {
  padding: 12px;
  border: 1px solid gray;
  border-radius: 12px;
  color-scheme: light dark;
  font: 16px Pretendard-Regular;
}

/* A browser would scroll a sheet's hidden overflow to reach a field that takes the focus. */
[role='dialog'],
[role='dialog'] > div {
  overflow: clip !important;
}
