import { atom, createStore } from 'jotai/vanilla';
import { expect, test } from 'vitest';
import { createNotices, type Notice } from './notices';

function getNoticeAfterUnlock(notice: Notice) {
  const store = createStore();
  const appActiveAtom = atom(true);
  const notices = createNotices(store, appActiveAtom);
  notices.show(notice);
  store.set(appActiveAtom, false);
  store.set(appActiveAtom, true);
  return store.get(notices.currentAtom);
}

test('a notice that was visible at the lock is not shown again at the unlock', () => {
  expect(getNoticeAfterUnlock({ tone: 'warning', title: 'Off route' })).toBeNull();
});

test('a failure that was visible at the lock is shown again at the unlock', () => {
  const failure: Notice = { tone: 'danger', title: 'Could not pause the ride' };
  expect(getNoticeAfterUnlock(failure)).toBe(failure);
});
