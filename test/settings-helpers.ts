import { flushUpdates, renderApp } from './render-app';
import { pressButton } from './user-actions';

export async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

export async function selectPickerValue(services, fieldName, value) {
  await pressButton(fieldName);
  await flushUpdates(() => services.picker.select(value));
}
