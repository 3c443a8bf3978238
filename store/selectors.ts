import type {Language, User} from '../models/api-types';
import type {UnitSystem} from '../models/settings';
import type {SessionEndReason, SessionState} from '../services/session-manager';
import type {SettingsState} from '../services/settings-service';
import type {RootState} from '.';

export const selectSessionStatus = (state: RootState): SessionState['status'] =>
  state.session.status;

export const selectSessionEndReason = ({
  session,
}: RootState): SessionEndReason | null =>
  session.status === 'signed_out' ? session.endReason : null;

export const selectUser = (state: RootState): User | null => state.session.user;

export const selectIsVerifier = (state: RootState): boolean =>
  state.session.user?.role === 'verifier';

export const selectSettings = (state: RootState): SettingsState =>
  state.settings;

export const selectLanguage = (state: RootState): Language =>
  state.settings.language;

export const selectLanguageTag = (state: RootState): string =>
  state.settings.languageTag;

export const selectUnits = (state: RootState): UnitSystem =>
  state.settings.units;

export const selectIsConnected = (state: RootState): boolean =>
  state.isConnected;
