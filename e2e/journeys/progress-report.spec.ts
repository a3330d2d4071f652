import { expect, test } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { seedSampleData } from '../../dev/sample-data';
import { questionnaires } from '../../src/content/questionnaires';
import { sessions } from '../../src/content/sessions';
import { skills } from '../../src/content/skills';
import { addDays, getWeekStart } from '../../src/domain/dates';
import { saveAssessmentResult } from '../../src/store/actions/assessments';
import { updateMilestones } from '../../src/store/actions/milestones';
import { saveMoodEntry } from '../../src/store/actions/moods';
import { logPractice } from '../../src/store/actions/practice';
import { updateProfile } from '../../src/store/actions/profile';
import { writeCollection } from '../../src/store/write-records';
import { openApp } from '../support/open-app';
import { openTab, pressButton, pressControl } from '../support/user-actions';

const PRINTABLE_WIDTH_PX = 686;
const PERSONAL_PARTS = ['Answers', 'Days and lapses', 'Journal notes', 'Reflections'];
const MARKUP_NOTE = '</p><script>document.title="x"</script><img src="data:,"> & <b>"bold"</b>';

/** Fills every list of the report to its limit, with text of the maximum length. */
function seedLongestData(store, { clock, generateId }) {
  updateProfile(store, { nickname: 'W'.repeat(30) });
  const weeks = sessions.map((session, index) => {
    clock.setTime(`${addDays('2027-01-14', 7 * (index - 11))}T09:00`);
    const timestamp = clock.getTimestamp();
    const date = timestamp.slice(0, 10);
    const note = index % 2 ? 'W'.repeat(1000) : 'A long night. Café, ŵ.\n'.repeat(43);
    saveMoodEntry(store, { date, rating: 1 + (index % 5), tags: [`Feeling ${index}`], note });
    logPractice(store, { id: generateId(), kind: 'skill', refId: skills[index % 10].id });
    for (const { id, items } of questionnaires) {
      const answers = items.map((_, itemIndex) => 1 + ((index * itemIndex) % 3));
      saveAssessmentResult(store, { id: generateId(), questionnaireId: id, answers });
    }
    return { session, timestamp, date };
  });
  const sessionProgress = weeks.map(({ session, timestamp }) => ({
    sessionId: session.id,
    state: 'completed',
    viewedStepIds: [],
    reflections: {},
    completedAt: timestamp,
  }));
  const challenges = weeks.map(({ date }) => ({
    id: generateId(),
    weekStart: getWeekStart(date),
    title: date.padEnd(80, 'W'),
    targetDays: 1,
    doneDates: [date],
    archived: true,
  }));
  writeCollection(store, 'sessionProgress', sessionProgress);
  writeCollection(store, 'challenges', challenges);
  updateMilestones(store);
}

/** Shares a report through the app, and opens the HTML that it passed to `sharePdf`. */
async function openSharedReport(page, { seed, extraParts = [] }) {
  await openApp(page, { seed });
  await openTab(page, 'Tools', 'Assessments');
  await pressButton(page, /^Share with your worker/);
  for (const name of extraParts) await pressControl(page, 'switch', name);
  await pressButton(page, 'See it first');
  await pressButton(page, 'Share as PDF');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const reportPage = await page.context().newPage();
  await reportPage.setViewportSize({ width: PRINTABLE_WIDTH_PX, height: 1000 });
  await reportPage.setContent(html);
  return reportPage;
}

/** Also saves the PDF in the test's output directory. */
async function printReport(reportPage) {
  const path = test.info().outputPath('report.pdf');
  return PDFDocument.load(await reportPage.pdf({ path, preferCSSPageSize: true }));
}

for (const [name, seed, expectedPageCount] of [
  ['no data', undefined, 1],
  ['seven weeks of data', seedSampleData, 2],
  ['the longest data', seedLongestData, 2],
]) {
  test(`the default report of ${name} has a page count of ${expectedPageCount}`, async ({
    page,
  }) => {
    const pdf = await printReport(await openSharedReport(page, { seed }));
    expect(pdf.getPageCount()).toBe(expectedPageCount);
  });
}

test('the pages of a report with every part are A4', async ({ page }) => {
  const options = { seed: seedSampleData, extraParts: PERSONAL_PARTS };
  const pdf = await printReport(await openSharedReport(page, options));
  const sizes = pdf.getPages().map((pdfPage) => pdfPage.getSize());
  expect(
    new Set(sizes.map(({ width, height }) => `${Math.round(width)}x${Math.round(height)}`)),
  ).toEqual(new Set(['595x842']));
});

test('the longest text wraps within the printable width', async ({ page }) => {
  const options = { seed: seedLongestData, extraParts: PERSONAL_PARTS };
  const reportPage = await openSharedReport(page, options);
  await printReport(reportPage);
  const contentWidth = await reportPage.evaluate(() => document.documentElement.scrollWidth);
  expect(contentWidth).toBe(PRINTABLE_WIDTH_PX);
});

test('markup in a note stays text', async ({ page }) => {
  const reportPage = await openSharedReport(page, {
    seed: (store) =>
      saveMoodEntry(store, { date: '2027-01-14', rating: 3, tags: [], note: MARKUP_NOTE }),
    extraParts: ['Journal notes'],
  });
  await expect(reportPage.locator('.text')).toHaveText(MARKUP_NOTE);
  await expect(reportPage.locator('script, img, b')).toHaveCount(0);
});
