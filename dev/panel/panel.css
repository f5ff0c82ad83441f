body.framed-page {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 16px;
    padding-left: 24px;
    background: #d8dde6;
}
.phone-frame {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #1a1c1f;
    border-radius: 32px;
}
#panel {
    flex: 0 1 820px;
    height: 100%;
    overflow-y: auto;
}

.panel-handle {
    position: fixed;
    top: 45%;
    right: 0;
    width: 10px;
    height: 56px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: #73778180;
    cursor: pointer;
}

.panel {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
    align-content: start;
    gap: 12px;
    padding: 24px 16px;
    color: #1a1c1f;
    color-scheme: light;
    font:
        14px/1.4 Roboto,
        system-ui,
        sans-serif;
}
.panel.overlay {
    position: fixed;
    inset: 0;
    overflow-y: auto;
    background: #d8dde6;
}
.panel.share-dialog {
    display: flex;
    flex-direction: column;
    box-sizing: border-box;
    width: 830px;
    height: 100%;
    padding: 16px;
    border: 0;
    border-radius: 16px;
    background: #ebeef9;
}

.share-dialog::backdrop {
    background: #12131780;
}

.panel header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
}
.panel :is(h1, h2, p) {
    margin: 0;
}
.panel h1 {
    font-size: 20px;
}
.panel h2 {
    font-size: 14px;
}
.panel small {
    color: #434750;
}
.panel [role='alert'] {
    color: #ba1a1a;
}
.panel .column {
    display: grid;
    align-content: start;
    gap: 12px;
}
.panel section {
    display: grid;
    gap: 8px;
    padding: 16px;
    border-radius: 16px;
    background: #f9f9fe;
}
.panel .choice {
    display: grid;
    grid-template-columns: 104px 1fr;
    align-items: baseline;
}
.panel .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
}
.panel :is(button, a) {
    flex: none;
    padding: 5px 10px;
    border: 1px solid #c3c6d1;
    border-radius: 8px;
    background: #f9f9fe;
    color: inherit;
    font: inherit;
    font-size: 13px;
    text-decoration: none;
    cursor: pointer;
}
.panel button:disabled {
    opacity: 0.5;
    cursor: default;
}
.panel button[aria-pressed='true'] {
    border-color: #135eaf;
    background: #d5e3ff;
}
.panel .item {
    display: grid;
    text-align: left;
    white-space: pre-line;
    overflow-wrap: anywhere;
}
