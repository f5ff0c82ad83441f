/* A phone has no scroll bars that take up width. */
#root * {
    scrollbar-width: none;
}

.fill-parent {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
}

.signature-pad {
    background: white;
    cursor: crosshair;
    touch-action: none;
}

.document-view {
    flex: 1;
    border: 0;
    background: white;
    color-scheme: light;
}

.map-marker {
    position: absolute;
    display: flex;
    transform: translate(-50%, -50%);
    pointer-events: none;
}

.date-time-input {
    padding: 16px;
    border: 1px solid #737781;
    border-radius: 8px;
    background: none;
    font:
        24px Roboto,
        sans-serif;
}
