import { screenPath } from '@fitness/contract';
import { type Href, router, useLocalSearchParams } from 'expo-router';

/** A screen opened from a link has nothing behind it, and goes to `parent` instead. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Sign in comes back to the screen that opened it. */
export function openSignIn(): void {
  router.navigate('/sign-in');
}

/** The query that brings a member back to a class once they have joined or renewed. */
export function returnQuery(classPath: string | undefined): string {
  return classPath ? `?then=${encodeURIComponent(classPath)}` : '';
}

export function openMemberships(classPath?: string): void {
  router.push(`/memberships${returnQuery(classPath)}`);
}

/** A link's parameter, if it names one of the app's own screens. */
export function ownPath(parameter: unknown): string | undefined {
  return screenPath.safeParse(parameter).data;
}

/** The class whose "Join a membership to book" led to this screen. */
export function useReturnPath(): string | undefined {
  return ownPath(useLocalSearchParams().then);
}
