import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { MaterialTopTabScreenProps } from '@react-navigation/material-top-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';

import type { SignSelection } from '../models/signs';
import type { SlotFormValues } from '../models/slotForm';
import type { Category, Game, InvitationPreview } from '../services/api/generated';

export type DrivingTabParams = {
  Lessons: { date?: string; slotId?: string } | undefined;
  Skills: undefined;
  PrivateDriving: undefined;
  Checklist: undefined;
};

export type CommunityTabParams = {
  Forum: undefined;
  Battles: undefined;
};

export type StudentTabParams = {
  Home: undefined;
  Theory: undefined;
  Tests: undefined;
  Driving: NavigatorScreenParams<DrivingTabParams> | undefined;
  Community: NavigatorScreenParams<CommunityTabParams> | undefined;
  Profile: undefined;
};

export type MessagesTabParams = {
  Chats: undefined;
  Forum: undefined;
};

export type StaffTabParams = {
  Today: undefined;
  /** By default today and one's own schedule. An `instructorId` of null is the whole school. */
  Schedule: { date?: string; instructorId?: string | null } | undefined;
  Students: undefined;
  Messages: NavigatorScreenParams<MessagesTabParams> | undefined;
  School: undefined;
  Profile: undefined;
};

export type StudentRecordTabParams = {
  StudentOverview: undefined;
  StudentLessons: undefined;
  StudentAssessments: undefined;
  StudentTests: undefined;
  StudentPrivateDriving: undefined;
};

export type RootStackParams = {
  // Signed out
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Invitation: undefined;
  AcceptInvitation: { code: string; invitation: InvitationPreview };

  // Account
  About: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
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
  DateRangeCancellation: { date: string; instructorId: string };
  EditSlot: { slotId: string };
  Feedback: { slotId: string };
  NewSlot: { defaultValues: SlotFormValues };
  PendingFeedback: undefined;
  SlotAssignment: { slotId: string };
  SlotDetail: { slotId: string };
  StudentBooking: { studentId: string; studentName: string; category: Category };
  StudentDetail: { studentId: string };

  // School admin
  AccessCodeBatch: { createdAt: string };
  AccessCodes: undefined;
  EditSchool: undefined;
  NewAccessCodes: undefined;
  NewInvitation: undefined;
  SchoolLinks: undefined;
  StaffMembers: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;

export type DrivingScreenProps<Name extends keyof DrivingTabParams> = CompositeScreenProps<
  MaterialTopTabScreenProps<DrivingTabParams, Name>,
  ScreenProps<'StudentTabs'>
>;

export type StaffTabScreenProps<Name extends keyof StaffTabParams> = CompositeScreenProps<
  BottomTabScreenProps<StaffTabParams, Name>,
  StackScreenProps<RootStackParams>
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
