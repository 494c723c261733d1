import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../types/fields';
import type { TimingDraft } from '../domain/schedules/timingDraft';
import type { SlotReference } from '../types/slot';

export type TabParamList = {
  Today: undefined;
  Sites: { compoundId?: string } | undefined;
  History: { compoundId: string } | undefined;
  Routines: undefined;
  Vials: { vialId?: string } | undefined;
};

export type LoggedRoutine = { compoundId: string; slot?: SlotReference };

type SetupParams = { isFirstRun?: boolean } | undefined;
type ScheduleFormParams = {
  compoundId: string;
  mode: 'add' | 'edit' | 'resume' | 'restart';
  /** What a new schedule starts from. */
  draft?: TimingDraft;
};
/** `opensLastFile` opens the file that was just chosen on the other screen. */
type FileScreenParams = { opensLastFile?: boolean } | undefined;
type VialFormParams =
  { vialId?: string; compoundId?: string; returnsToLogForm?: boolean } | undefined;

/** Shared by the forms that Today's + offers. `isSwitched` is set where one replaced another. */
type NewRecordParams = { takenAtMs?: number; offersKinds?: boolean; isSwitched?: boolean };

/** A route that the free plan's limits can stand in front of. */
export type LimitedRoute =
  | { name: 'Setup'; params?: SetupParams }
  | { name: 'ScheduleForm'; params: ScheduleFormParams }
  | { name: 'VialForm'; params?: VialFormParams };

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Welcome: undefined;
      Tabs: NavigatorScreenParams<TabParamList> | undefined;
      Setup: SetupParams;
      LogForm:
        | (NewRecordParams & {
            logId?: string;
            compoundId?: string;
            slot?: SlotReference;
            /** Replaces the suggestion, where a group's card has shown another site. */
            siteId?: string;
            /** Opens the form for several routines. */
            group?: LoggedRoutine[];
            opensTimePicker?: boolean;
            newVialId?: string;
          })
        | undefined;
      Routine: { compoundId: string };
      MeasurementForm:
        (NewRecordParams & { measurementId?: string; seriesId?: string }) | undefined;
      NoteForm: (NewRecordParams & { noteId?: string }) | undefined;
      Measurements: undefined;
      Measurement: { seriesId: string };
      CompoundForm: { compoundId?: string } | undefined;
      Plan: { compoundId: string };
      PlannedAmountForm: { compoundId: string; startDate?: LocalDate };
      ScheduleForm: ScheduleFormParams;
      SiteForm: { siteId?: string; compoundId?: string } | undefined;
      VialForm: VialFormParams;
      VialCorrection: { vialId: string };
      FinishedVials: undefined;
      RefillForm: { compoundId: string; vialId?: string };
      SupplyForm: { supplyId?: string } | undefined;
      SupplyCorrection: { supplyId: string };
      ReorderWarning: undefined;
      Reminders: undefined;
      Settings: undefined;
      Appearance: undefined;
      Language: undefined;
      Disclaimer: undefined;
      Terms: undefined;
      Privacy: undefined;
      Paywall: {
        trigger: 'scheduleLimit' | 'vialLimit' | 'settings';
        nextRoute?: LimitedRoute;
        /** The caller then finishes its action. */
        closesOnPurchase?: boolean;
      };
      Export: { compoundId?: string } | undefined;
      Backup: FileScreenParams;
      Import: FileScreenParams;
      EarlierInjections: { compoundId: string };
      BackupEncryption: { makesBackup?: boolean } | undefined;
      StorageNotice: undefined;
    }
  }
}

/** A navigator needs a type alias, because an interface has no implicit index signature. */
export type RootStackParamList = Pick<
  ReactNavigation.RootParamList,
  keyof ReactNavigation.RootParamList
>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabRouteProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
