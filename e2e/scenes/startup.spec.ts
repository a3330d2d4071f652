import { defineScene } from '../support/define-scene';
import { pressButton } from '../support/user-actions';

defineScene('startup-render-error', {
  query: 'fault=render',
  expectedText: 'Something went wrong',
});

defineScene('startup-storage-error', {
  query: 'fault=storage',
  navigate: (page) => pressButton(page, 'Retry'),
  expectedText: 'It still won’t open.',
});

defineScene('startup-missing-key', {
  query: 'fault=undecryptable',
  expectedText: 'key is missing',
});

defineScene('startup-newer-version', {
  seed(_store, { storage }) {
    storage.values.set('metadata', JSON.stringify({ schemaVersion: 99, generation: 1 }));
  },
  expectedText: 'Please update the app',
});

defineScene('startup-confirm-erase', {
  query: 'fault=undecryptable',
  navigate: (page) => pressButton(page, 'Start again'),
  expectedText: 'Start again?',
});
