import { WelcomeScreen } from './WelcomeScreen';

/** The screens of a phone on which nobody is signed in. */
export const signedOutScreens = { Welcome: WelcomeScreen };
