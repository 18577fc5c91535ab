import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** The places in the tab bar and the sidebar. */
export type SectionName =
  | 'Home'
  | 'Classes'
  | 'Study'
  | 'Exams'
  | 'Assignments'
  | 'Doubts'
  | 'Batches'
  | 'Enrolment'
  | 'Announcements'
  | 'Chats'
  | 'Teachers'
  | 'ParentLinks'
  | 'Roles'
  | 'Fees'
  | 'Settings'
  | 'Deletions'
  | 'Audit'
  | 'Status'
  | 'More';

/** The screens that open on top of a section, with what each needs to know. */
export interface ScreenParams {
  Profile: undefined;
  Notifications: undefined;
  Privacy: undefined;
  Deletion: undefined;
  DeletionRequests: undefined;
  Person: { id: string };
  PersonAudit: { id: string };
  Children: undefined;
  LinkRequests: undefined;
  Chat: { id: string };
  AnnouncementFeed: undefined;
  Announcement: { id: string };
  NewAnnouncement: undefined;
  EditAnnouncement: { id: string };
  Performance: undefined;
  Student: { id: string };
  CourseInfo: { id: string };
  Batch: { id: string };
  StudentFees: { id: string };
  Invoice: { id: string };
  PayInvoice: { id: string };
  Class: { id: string };
  Timetable: undefined;
  ImportRoster: undefined;
  Weekly: { id: string; ending: string };
  NewClass: undefined;
  EditClass: { id: string };
  LiveRoom: { id: string };
  Exam: { id: string };
  NewExam: undefined;
  EditExam: { id: string };
  Attempt: { id: string };
  Review: { id: string };
  Practice: { id: string };
  Notebook: undefined;
  ExamAnalysis: { id: string };
  NewMarkSheet: undefined;
  MarkSheet: { id: string };
  File: { id: string; title?: string };
  Saved: undefined;
  Chapter: { id: string };
  MyAssignments: undefined;
  Assignment: { id: string };
  NewAssignment: undefined;
  EditAssignment: { id: string };
  GradeQueue: { assignmentId?: string };
  AskDoubt: undefined;
  Doubt: { id: string };
}

export type ScreenName = keyof ScreenParams;

export type Destination = {
  [Name in ScreenName]: ScreenParams[Name] extends undefined ? [Name] : [Name, ScreenParams[Name]];
}[ScreenName];

export function useGo() {
  const navigation = useNavigation();
  return useMemo(() => {
    const section = (screen: SectionName) => navigation.dispatch(StackActions.popTo('Sections', { screen }));
    return {
      section,
      to: (...[name, params]: Destination) => navigation.dispatch(CommonActions.navigate(name, params)),
      /** Leaves this screen for good: back to the destination if it is open underneath, and otherwise in this one's place. */
      instead: (...[name, params]: Destination) => navigation.dispatch(StackActions.popTo(name, params)),
      back: () => (navigation.canGoBack() ? navigation.goBack() : section('Home')),
    };
  }, [navigation]);
}
