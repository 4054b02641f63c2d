#panel {
  background: #fff;
  color: #2b2350;
  font:
    12px/1.35 system-ui,
    sans-serif;
}

#panel section {
  box-sizing: border-box;
  display: grid;
  gap: 4px;
  width: 100%;
  max-width: 480px;
  margin-inline: auto;
  padding: 9px 16px;
}

#panel section + section {
  border-top: 1px solid #e0dcef;
}

#panel h2 {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0;
  font-size: 14px;
}

#panel p {
  margin: 0 0 2px;
  color: #655e8a;
}

#panel :is(button, input, select) {
  box-sizing: border-box;
  min-width: 0;
  height: 24px;
  padding: 0 8px;
  border: 1px solid #e0dcef;
  border-radius: 8px;
  background: #f7f5fd;
  color: inherit;
  font: inherit;
}

#panel input {
  background: #fff;
}

#panel button {
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

#panel button:hover {
  border-color: #6a48f0;
}

#panel button[aria-pressed='true'] {
  border-color: #6a48f0;
  background: #6a48f0;
  color: #fff;
}

#panel label {
  display: grid;
  grid-template-columns: 1fr 1.15fr;
  align-items: center;
}

#panel .row {
  display: flex;
  gap: 4px;
}

#panel .row > * {
  flex: auto;
}

#panel .status {
  padding: 2px 8px;
  border-radius: 99px;
  background: #f7f5fd;
  color: #655e8a;
  font-size: 11px;
}

#panel .status[data-active='true'] {
  background: #c92f3e;
  color: #fff;
}

#panel ol {
  height: 4lh;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  color: #655e8a;
  list-style: none;
}

#panel li:first-child {
  color: #2b2350;
  font-weight: 600;
}
