import { type Href, router } from 'expo-router';
import { leaveGuards } from './leave-guards';

// The browser's history mirrors the stack: closing the stacked screens would remove their history entries.

export function replaceWithTab(href: Href): void {
  router.replace(href);
}

export function openTab(href: Href): void {
  // Removing a form with unsaved changes makes it ask first. Covering it would not.
  const hasUnsavedChanges = [...leaveGuards].some((isActive) => isActive());
  if (hasUnsavedChanges) replaceWithTab(href);
  else router.navigate(href);
}
