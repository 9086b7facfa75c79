import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import ProfileRoute from '@/app/profile';
import SignInLayout from '@/app/sign-in/_layout';
import CheckMailRoute from '@/app/sign-in/check-mail';
import EmailRoute from '@/app/sign-in/index';
import NameRoute from '@/app/sign-in/name';
import VerifyLinkRoute from '@/app/sign-in/verify';
import { RecoveryScreen } from '@/components/account/RecoveryScreen';
import { Text } from '@/components/ui/Text';

import { createWrapper, type RenderOptions } from './render';

interface AccountRouteOptions extends RenderOptions {
  /** The screen at `/`. */
  Home?: ComponentType;
}

/** Renders the account screens under a real router, without the rest of the app. */
export function renderAccountRoutes(initialUrl: string, { Home, ...options }: AccountRouteOptions = {}) {
  const view = renderRouter(
    {
      _layout: {
        default: () => <Stack screenOptions={{ headerShown: false }} />,
        ErrorBoundary: RecoveryScreen,
      },
      index: () => (Home ? <Home /> : <Text>Home</Text>),
      upgrade: () => <Text>Upgrade</Text>,
      profile: ProfileRoute,
      'sign-in/_layout': SignInLayout,
      'sign-in/index': EmailRoute,
      'sign-in/check-mail': CheckMailRoute,
      'sign-in/name': NameRoute,
      'sign-in/verify': VerifyLinkRoute,
    },
    { initialUrl, wrapper: createWrapper(options) },
  );
  // renderRouter installs fake timers, under which HTTP never completes.
  jest.useRealTimers();
  return view;
}
