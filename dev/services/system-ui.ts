const NOTICE_DURATION_MS = 4000;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tagName), properties);
}

/** Describes something that only a phone can do, such as opening the dialler. */
export function showSystemNotice(message: string): void {
  document.querySelector('.system-notice')?.remove();
  const notice = createElement('div', {
    className: 'system-notice',
    role: 'status',
    textContent: message,
  });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

/** Simulates a modal system prompt. Resolves to true for "Confirm", and false for "Cancel". */
export function showSystemPrompt(title: string, message: string): Promise<boolean> {
  const form = createElement('form', { method: 'dialog' });
  form.append(
    createElement('button', { textContent: 'Cancel' }),
    createElement('button', { textContent: 'Confirm', value: 'confirm', autofocus: true }),
  );
  const dialog = createElement('dialog', { className: 'system-prompt', ariaLabel: title });
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: message }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}
