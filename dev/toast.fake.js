import {FONT_FAMILY} from '../src/theme/typography';

const TOAST_DURATION_MS = 2000;

const TOAST_STYLE = `
  position: fixed; z-index: 100000; bottom: 56px; left: 0; right: 0;
  width: fit-content; max-width: 80vw; margin: auto; padding: 12px 20px;
  border-radius: 22px; background: rgba(40, 44, 52, 0.96); color: #ffffff;
  box-shadow: 0 0 0 1px rgba(255, 255, 255, 0.12); pointer-events: none;
  font: 15px/20px ${FONT_FAMILY.medium};
`;

export const fakeToast = {
  showMessage(text) {
    const element = document.createElement('div');
    element.role = 'status';
    element.style.cssText = TOAST_STYLE;
    element.textContent = text;
    document.body.append(element);
    setTimeout(() => element.remove(), TOAST_DURATION_MS);
  },
};
