import type { FakeNotification } from '../fakes/fakeNotifier';
import { SCENARIOS } from '../scenarios';

const NOTIFICATION_DURATION_MS = 8000;

const createElement = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] =>
  Object.assign(document.createElement(tag), properties);

/** Fills the panel beside the phone frame, which belongs to the parent page. */
export const renderControls = (
  activeScenario: string,
  actions: Record<string, () => void>,
): void => {
  const { document: page } = window.parent;
  const buttons = Object.entries(actions).map(([textContent, onclick]) =>
    createElement('button', { textContent, onclick }),
  );
  const links = Object.keys(SCENARIOS).map(name =>
    createElement('a', {
      textContent: name,
      href: `?scenario=${name}`,
      ariaCurrent: String(name === activeScenario),
    }),
  );
  page.getElementById('actions')?.replaceChildren(...buttons);
  page.getElementById('scenarios')?.replaceChildren(...links);
};

export const displayNotification = (
  { title, body }: FakeNotification,
  onTap: () => void,
): void => {
  const banner = createElement('button', { className: 'notification' });
  banner.append(createElement('strong', { textContent: title }), body);
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), NOTIFICATION_DURATION_MS);
};
