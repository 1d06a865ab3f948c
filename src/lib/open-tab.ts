import { type Href, router } from 'expo-router';

/** Opens a tab from a screen that is stacked above the tabs, by closing the stacked screens. */
export function openTab(href: Href): void {
  router.dismissTo(href);
}

/** Like `openTab`, from a screen that Back must not return to. */
export function replaceWithTab(href: Href): void {
  router.dismissTo(href);
}
