import { CreateCongregationScreen } from './CreateCongregationScreen';
import { EnrolmentScreen } from './EnrolmentScreen';
import { SecondStepScreen } from './SecondStepScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** The screens of a phone on which nobody is signed in. */
export const signedOutScreens = {
  Welcome: () => WelcomeScreen,
  SignIn: () => SignInScreen,
  SecondStep: () => SecondStepScreen,
  Enrolment: () => EnrolmentScreen,
  CreateCongregation: () => CreateCongregationScreen,
};
