/* The body is the phone. Its transform confines the app's fixed-position modals to it. */
html {
  --handle-height: 24px;
  overflow: hidden;
  background: #2a2637;
}
html body {
  height: calc(100% - var(--handle-height));
  margin-top: var(--handle-height);
  transform: translateZ(0);
}
.tab-notice {
  padding: 24px;
  color: #f9fafb;
  font: 16px/1.5 system-ui;
}

.panel {
  position: fixed;
  top: 0;
  right: 0;
  left: 0;
  color: #f9fafb;
  font:
    13px/1.4 Roboto,
    system-ui;
  color-scheme: dark;
  accent-color: #a78bfa;
}
.panel button {
  display: block;
  width: 100%;
  margin-bottom: 6px;
  padding: 8px 10px;
  border: 1px solid #4b4566;
  border-radius: 8px;
  background: #353049;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.panel button:hover,
.panel .notification {
  border-color: #a78bfa;
}
.panel .handle {
  height: var(--handle-height);
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: 0;
  text-align: center;
}
.panel .content {
  display: none;
  max-height: 80vh;
  padding: 0 16px 12px;
  overflow: auto;
  background: #2a2637;
}
.panel[data-open='true'] .content {
  display: block;
}
.panel h2 {
  margin: 12px 0 0;
}
.panel p {
  margin: 4px 0 8px;
  color: #d1d5db;
}
.panel fieldset {
  margin: 14px 0 0;
  padding: 0;
  border: 0;
}
.panel legend {
  padding: 0 0 6px;
  color: #c4b5fd;
  font-weight: 700;
}
.panel .choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 14px;
  margin: 6px 0;
}

@media (min-width: 800px) {
  html:has([data-framed='true']) body {
    width: 390px;
    height: min(844px, 100% - 32px);
    margin: 16px 0 0 calc(50% - 380px);
    overflow: hidden;
    border-radius: 24px;
  }
  .panel[data-framed='true'] {
    left: calc(50% + 24px);
    width: 350px;
  }
  .panel[data-framed='true'] .content {
    display: block;
    max-height: 98vh;
  }
  .panel[data-framed='true'] .handle {
    display: none;
  }
}
