type S = components['schemas'];
type Json<T> = {content: {'application/json': T}};
type NoParameters = {query?: never; path?: never};
type ById = {query?: never; path: {id: string}};
type Read<R, P = NoParameters> = {
  parameters: P;
  requestBody?: never;
  responses: {200: Json<R>; 400: Json<S['ApiError']>};
};
type Write<B, R, P = NoParameters> = {
  parameters: P;
  requestBody: Json<B>;
  responses: {200: Json<R>; 400: Json<S['ApiError']>};
};
type Remove<P = NoParameters> = {
  parameters: P;
  requestBody?: never;
  responses: {204: {content?: never}; 400: Json<S['ApiError']>};
};
type Versioned = {version: number; mutationId: string};

export interface paths {
  '/health': {get: Read<{status: string}>};
  '/operator': {get: Read<{name: string; contactEmail: string}>};
  '/auth/config': {get: Read<S['AuthConfig']>};
  '/auth/session': {
    post: Write<
      {code: string; codeVerifier: string; redirectUri: string; nonce: string},
      S['Session']
    >;
    delete: Remove;
  };
  '/auth/refresh': {post: Write<{refreshToken: string}, S['Session']>};
  '/me': {
    get: Read<S['User']>;
    put: Write<S['ProfileInput'], S['User']>;
    delete: Remove<{query?: {keepRecords?: boolean}}>;
  };
  '/cards': {get: Read<S['CardCollection']>};
  '/records': {
    get: Read<
      S['ChangePage'],
      {query: {mine: number; cursor?: string; limit?: number}}
    >;
    post: Write<S['RecordInput'], S['RecordResult']>;
  };
  '/records/{id}': {
    put: Write<S['RecordInput'] & Versioned, S['RecordResult'], ById>;
    delete: Remove<ById>;
  };
  '/surveys': {post: Write<S['SurveyInput'], {survey: S['Survey']}>};
  '/surveys/{id}': {
    put: Write<S['SurveyInput'] & Versioned, {survey: S['Survey']}, ById>;
    delete: Remove<ById>;
  };
}

export interface components {
  schemas: {
    AuthConfig: {
      issuer: string;
      authorizationEndpoint: string;
      tokenEndpoint: string;
      clientId: string;
      scopes: string[];
    };
    Session: {accessToken: string; refreshToken: string; user: S['User']};
    User: {
      id: string;
      alias: string | null;
      contactEmail: string | null;
      showAlias: boolean;
      homeRegionId: string | null;
      language: 'en' | 'fr' | 'es' | 'pt' | 'nl' | 'de';
      role: 'recorder' | 'verifier';
      isSuspended: boolean;
      createdAt: string;
    };
    ProfileInput: {
      alias: string;
      showAlias: boolean;
      contactEmail?: string | null;
      homeRegionId?: string | null;
      language?: S['User']['language'] | null;
    };
    RecordInput: {
      id: string;
      projectId:
        'eggcase' | 'sighting' | 'basking' | 'angling' | 'entanglement';
      speciesId?: string | null;
      unlistedSpeciesName?: string | null;
      surveyId?: string | null;
      speciesConfidence: 'sure' | 'probable' | 'unsure';
      observedAt: string;
      lat: number;
      lng: number;
      accuracyM?: number | null;
      count: number;
      notes: string;
      details: Record<string, string | number | boolean>;
      photoIds: string[];
    };
    FindRecord: Required<S['RecordInput']> & {
      state: 'submitted' | 'verified' | 'rejected';
      rejectReason: string | null;
      version: number;
      originalSpeciesId: string | null;
      isCountOnly: boolean;
      isRemovedFromPublic: boolean;
      history: S['HistoryEntry'][];
      createdAt: string;
      updatedAt: string;
      submittedAt: string;
    };
    HistoryEntry: {
      action: 'verified' | 'rejected' | 'species_changed' | 'undone';
      speciesId: string | null;
      previousSpeciesId: string | null;
      reason: string | null;
      createdAt: string;
    };
    RecordResult: {record: S['FindRecord']; unlockedCards: S['UserCard'][]};
    UserCard: {cardId: string; unlockedAt: string; triggeringRecordId: string};
    CardCollection: {
      unlockedCards: S['UserCard'][];
      progress: {cardId: string; current: number; threshold: number}[];
    };
    SurveyInput: {
      id: string;
      observedAt: string;
      lat: number;
      lng: number;
      accuracyM?: number | null;
      durationMinutes: number;
      searcherCount: number;
      foundNothing: boolean;
      notes: string;
    };
    Survey: Required<S['SurveyInput']> & {
      version: number;
      createdAt: string;
      updatedAt: string;
    };
    ChangePage: {
      records: S['FindRecord'][];
      surveys: S['Survey'][];
      deletedIds: string[];
      nextCursor: string;
      hasMore: boolean;
    };
    FieldError: {
      field: string;
      code:
        | 'required'
        | 'invalid'
        | 'out_of_range'
        | 'too_short'
        | 'too_long'
        | 'too_many'
        | 'in_future'
        | 'too_old'
        | 'zero_coordinates'
        | 'unknown_choice'
        | 'exceeds_count'
        | 'immutable'
        | 'photo_missing'
        | 'unsupported_image';
      message: string;
    };
    ApiError: {
      code: string;
      message: string;
      fieldErrors?: S['FieldError'][] | null;
      currentRecord?: S['FindRecord'] | null;
      currentSurvey?: S['Survey'] | null;
    };
  };
}
