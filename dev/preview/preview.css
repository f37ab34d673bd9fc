:root {
    color-scheme: light dark;
}
.preview {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    justify-content: center;
    align-items: start;
    gap: 24px;
    padding: clamp(0px, 50vw - 200px, 20px);
    overflow: auto;
    background: light-dark(#dfe5e6, #343b3d);
    font:
        14px Figtree-Regular,
        system-ui,
        sans-serif;
}
/* The top padding is the status bar of a 393 × 852 iPhone. */
.phone {
    display: flex;
    flex-direction: column;
    box-sizing: border-box;
    width: min(393px, 100vw);
    height: 852px;
    padding-top: 44px;
    overflow: clip;
    border-radius: clamp(0px, 50vw - 200px, 44px);
    background: light-dark(#f6fafb, #0f1415);
}
.phone input {
    outline: none;
}
aside {
    width: 371px;
}
aside h1 {
    margin: 0 0 12px;
    font-size: 18px;
}
aside h2 {
    margin: 0;
    font-size: 14px;
}
aside section {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    margin-bottom: 20px;
}
aside :is(h2, label, select, .notification) {
    width: 100%;
    text-align: left;
}
aside :is(button, select) {
    padding: 6px 10px;
    font: inherit;
}

/* Apple's sizes in points. */
.surface {
    box-sizing: border-box;
    overflow: hidden;
    border-radius: 22px;
    background: black;
    color: white;
    line-height: 1.2;
    cursor: pointer;
}
.compact {
    display: flex;
    justify-content: space-between;
    width: 230px;
    height: 36.67px;
}
.compactLeading,
.compactTrailing {
    display: grid;
    place-items: center;
    width: 52.33px;
}
.minimal {
    display: grid;
    place-items: center;
    width: 36.67px;
    height: 36.67px;
}
.expanded,
.banner {
    width: 371px;
    max-height: 160px;
}
.expanded {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    padding: 12px 18px 16px;
    border-radius: 44px;
}
.expandedBottom {
    width: 100%;
}
.systemSmall,
.systemMedium {
    width: 158px;
    height: 158px;
    padding: 16px;
    color: light-dark(black, white);
}
.systemMedium {
    width: 338px;
}
.accessoryRectangular,
.accessoryInline {
    width: 160px;
    height: 72px;
    border-radius: 4px;
    background: #2c4a55;
}
.accessoryInline {
    width: 234px;
    height: 26px;
    line-height: 26px;
    white-space: nowrap;
}

/* SwiftUI node types. */
.TextView {
    max-width: 100%;
    overflow: hidden;
}
.HStackView,
.VStackView {
    display: flex;
    box-sizing: border-box;
    min-width: 0;
    max-width: 100%;
}
.VStackView {
    flex-direction: column;
}
.VStackView:has(> .SpacerView) {
    height: 100%;
}
:is(.HStackView, .VStackView):has(.SpacerView) {
    width: 100%;
}
.SpacerView {
    flex: 1;
}
.ZStackView {
    display: grid;
    flex-shrink: 0;
}
.ZStackView > * {
    z-index: 0;
    grid-area: 1 / 1;
}
.CircleView {
    border-radius: 50%;
    background: currentColor;
}
.linear {
    width: 100%;
    height: 4px;
    border-radius: 2px;
    background: linear-gradient(to right, currentColor var(--fraction), #444 0);
}
.circular {
    width: 100%;
    height: 100%;
    border-radius: 50%;
    background: conic-gradient(currentColor var(--fraction), #444 0);
    mask: radial-gradient(closest-side, transparent 80%, black 83%);
}
