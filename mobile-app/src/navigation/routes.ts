import type { MaterialTopTabScreenProps } from '@react-navigation/material-top-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';

import type { SignSelection } from '../models/signs';
import type { Category, Game } from '../services/api/generated';

export type DrivingTabParams = {
  Lessons: { date?: string; slotId?: string } | undefined;
  Skills: undefined;
  PrivateDriving: undefined;
  Checklist: undefined;
};

export type StudentTabParams = {
  Home: undefined;
  Theory: undefined;
  Tests: undefined;
  Driving: NavigatorScreenParams<DrivingTabParams> | undefined;
  Community: undefined;
  Profile: undefined;
};

export type MessagesTabParams = {
  Chats: undefined;
};

export type StaffTabParams = {
  Today: undefined;
  Schedule: undefined;
  Students: undefined;
  Messages: undefined;
  School: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  // Signed out
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  // Account
  About: undefined;
  ChangePassword: undefined;
  EditAccount: undefined;
  Inbox: undefined;

  // Student
  CategoryPick: undefined;
  RedeemCode: undefined;
  SchoolPick: { isOnboarding: true } | undefined;
  StudentTabs: NavigatorScreenParams<StudentTabParams> | undefined;

  // Theory
  Chapter: { chapterId: string; sectionIndex?: number };
  CourseSearch: undefined;
  Film: { filmId: string };
  Films: undefined;
  Game: { game: Game };
  Games: undefined;
  Sign: SignSelection;
  Signs: undefined;

  // Tests and downloads
  CustomTest: undefined;
  Downloads: undefined;
  QuestionReport: { questionId: string; questionText: string };
  Readiness: undefined;
  Test: { attemptId: string };
  TestHistory: undefined;
  TestResult: { attemptId: string };

  // Driving
  LessonBooking: undefined;
  LessonDetail: { slotId: string };
  PrivateSession: { privateSessionId: string } | undefined;
  SchoolInfo: undefined;
  SelfAssessment: { drivingStepId: string };
  StudentRequest: { slotId: string };

  // Chat
  Conversation: { conversationId: string } | { partnerId: string };
  Conversations: undefined;

  // Community
  Battle: { battleId: string };
  BattleInvitation: undefined;
  BattleRound: { battleId: string };
  BlockedUsers: undefined;
  NewThread: { category: Category };
  Thread: { threadId: string };

  // Staff
  StaffTabs: NavigatorScreenParams<StaffTabParams> | undefined;
  SlotDetail: { slotId: string };

  // School admin
  SchoolLinks: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

export type DrivingScreenProps<Name extends keyof DrivingTabParams> = CompositeScreenProps<
  MaterialTopTabScreenProps<DrivingTabParams, Name>,
  ScreenProps<'StudentTabs'>
>;

export const Stack = createStackNavigator<RootStackParams>();

// Types `useNavigation()`, as React Navigation's documentation prescribes.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
