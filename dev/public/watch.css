/* The 46 mm watch's screen is 208 by 248 pt. */
.watch {
  position: relative;
  width: 208px;
  height: 248px;
  margin: 4px auto 8px;
  border: 12px solid #000;
  border-radius: 54px;
  box-shadow: 0 0 0 4px #5b5f68;
  background: #000;
  color: #fff;
  color-scheme: dark;
  font-size: 16px;
  line-height: 1.2;
  user-select: none;

  /* The crown. */
  &::after {
    content: '';
    position: absolute;
    top: 44px;
    right: -23px;
    width: 8px;
    height: 42px;
    border-radius: 0 4px 4px 0;
    background: #5b5f68;
  }
}

:where(.watch) {
  :where(button, select, h3, h4) {
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
  }

  button:enabled {
    cursor: pointer;
  }

  button:is(:active, :disabled) {
    opacity: 0.4;
  }

  .accent {
    color: var(--accent);
  }

  .danger {
    color: #ff6b62;
  }
}

.watch-screen:not([hidden]) {
  display: flex;
  flex-direction: column;
  height: 100%;
  border-radius: 42px;
  overflow: hidden;
}

.watch-stack {
  display: grid;
  gap: 6px;
  margin: auto 10px;
  text-align: center;

  h3 {
    margin-bottom: 8px;
    font-size: 18px;
  }
}

.watch-caption {
  padding-bottom: 4px;
  color: #a6aab3;
  font-size: 13px;
  text-align: center;
}

.watch-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 46px;
  border-radius: 40px;
  background: #222327;

  &.primary {
    background: var(--accent);
    color: #000;
  }

  &.large {
    height: 72px;
    font:
      28px BarlowSemiCondensed_600SemiBold,
      sans-serif;
  }
}

.watch-launcher {
  position: absolute;
  inset: 0 24px;
  width: 160px;
  margin: auto;
}

.watch-ride {
  position: relative;
  display: grid;
  grid-template: 28px 1fr 22px / minmax(0, 1fr);
  height: 100%;
  padding: 0 14px;
  touch-action: none;
}

.watch-status {
  align-self: center;
  color: #ffb02e;
  font-size: 13px;
  text-align: center;
  white-space: nowrap;
}

.watch-dots {
  display: flex;
  justify-content: center;

  &.vertical {
    position: absolute;
    top: 44px;
    right: -4px;
    flex-direction: column;
  }

  button {
    width: 18px;
    height: 18px;
    background: radial-gradient(circle, currentColor 3px, transparent 4px);
    color: #6b6f78;
  }

  [aria-current='true'] {
    color: #fff;
  }
}

.watch-page {
  display: grid;
  grid-template-rows: 1.4fr;
  grid-auto-rows: 1fr;

  > div {
    display: flex;
    gap: 6px;
  }
}

.watch-field {
  container-type: size;
  flex: 1;
  white-space: nowrap;

  .label,
  small {
    color: #a6aab3;
    font:
      11px/12px BarlowSemiCondensed_600SemiBold,
      sans-serif;
  }

  .label {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    text-transform: uppercase;
  }

  .value {
    --height: calc(100cqh * 0.9 - 13px);
    --width: calc(100cqw - var(--unit-length) * 7px - 2px);
    --size: min(var(--height), 42cqw, var(--width) / var(--text-length) * 2);
    display: flex;
    align-items: baseline;
    gap: 2px;
    font:
      var(--size) / 0.95 BarlowSemiCondensed_600SemiBold,
      sans-serif;
    font-variant-numeric: tabular-nums;
  }

  svg {
    display: block;
    width: min(100cqw, 100cqh - 15px);
    margin-top: 2px;
  }
}

.watch-controls {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0 8px;
  font-size: 14px;

  span {
    display: grid;
    place-items: center;
    height: 56px;
    margin-bottom: 4px;
    border-radius: 28px;
    background: color-mix(in srgb, currentColor 20%, transparent);
  }
}

.watch-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 20px 6px 14px;

  button {
    display: grid;
    flex: none;
    place-items: center;
    width: 32px;
    height: 32px;
    border-radius: 50%;
    background: #222327;
  }

  h3 {
    overflow: hidden;
    color: var(--accent);
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.watch-list {
  display: grid;
  gap: 4px;
  padding: 0 8px 20px;
  overflow-y: auto;
  overscroll-behavior: contain;
  scrollbar-width: none;

  > button,
  > label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 44px;
    padding: 0 10px;
    border-radius: 12px;
    background: #222327;
    text-align: left;
  }

  select {
    width: 96px;
    background: #222327;
    color: var(--accent);
    text-align: right;
    text-overflow: ellipsis;
  }

  h4 {
    padding: 8px 10px 2px;
    color: #a6aab3;
    font-size: 13px;
  }
}
