export const createJournal = `
  CREATE TABLE user (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    memoryEnabled INTEGER NOT NULL DEFAULT 1,
    aiConsentProvider TEXT,
    lastCrisisSignalAt TEXT,
    lastExportedAt TEXT,
    reminderTime TEXT,
    biometricLock INTEGER NOT NULL DEFAULT 0,
    passwordSalt TEXT,
    passwordIterations INTEGER,
    passwordHash TEXT,
    kdfSalt TEXT,
    kdfIterations INTEGER,
    keyCheck TEXT,
    isVacuumPending INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO user (id) VALUES (1);

  CREATE TABLE conversations (
    id TEXT PRIMARY KEY NOT NULL,
    personaId TEXT NOT NULL,
    systemPromptKey TEXT NOT NULL,
    sourceId TEXT,
    status TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    endedAt TEXT,
    title TEXT NOT NULL
  );
  CREATE INDEX conversationsByUpdatedAt ON conversations (updatedAt, id);
  CREATE INDEX conversationsBySourceId ON conversations (sourceId);

  CREATE TABLE messages (
    id TEXT PRIMARY KEY NOT NULL,
    conversationId TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    role TEXT NOT NULL,
    personaId TEXT,
    systemEvent TEXT,
    deliveryStatus TEXT NOT NULL,
    safetyFlag INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX messagesBySequence ON messages (conversationId, sequence, id);
  CREATE INDEX messagesByCreatedAt ON messages (createdAt, id);

  -- The long texts are last, so that reading the tags skips their overflow pages.
  CREATE TABLE dreams (
    id TEXT PRIMARY KEY NOT NULL,
    dreamDate TEXT NOT NULL,
    mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
    interpretedAt TEXT,
    isInterpretationOutdated INTEGER NOT NULL,
    safetyFlag INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    title TEXT NOT NULL,
    images TEXT NOT NULL,
    themes TEXT NOT NULL,
    userTags TEXT NOT NULL,
    associations TEXT NOT NULL,
    narrative TEXT NOT NULL,
    interpretation TEXT
  );
  CREATE INDEX dreamsByDreamDate ON dreams (dreamDate, createdAt, id);

  CREATE TABLE associationSessions (
    id TEXT PRIMARY KEY NOT NULL,
    startedAt TEXT NOT NULL,
    wordListVersion TEXT NOT NULL,
    locale TEXT NOT NULL,
    completed INTEGER NOT NULL
  );
  CREATE INDEX associationSessionsByStartedAt ON associationSessions (startedAt, id);

  CREATE TABLE associationItems (
    id TEXT PRIMARY KEY NOT NULL,
    sessionId TEXT NOT NULL REFERENCES associationSessions (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    latencyMs INTEGER NOT NULL,
    flagged INTEGER NOT NULL,
    flagReason TEXT,
    stimulus TEXT NOT NULL,
    response TEXT NOT NULL,
    note TEXT NOT NULL,
    UNIQUE (sessionId, "index")
  );
  CREATE INDEX flaggedAssociationItems ON associationItems (sessionId, "index") WHERE flagged;

  CREATE TABLE memoryItems (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    sourceType TEXT NOT NULL,
    sourceId TEXT,
    isWithheld INTEGER NOT NULL,
    isAiGenerated INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    text TEXT NOT NULL
  );
  CREATE INDEX memoryItemsByKind ON memoryItems (kind, updatedAt, id);
  CREATE INDEX memoryItemsByUpdatedAt ON memoryItems (updatedAt, id);
  CREATE INDEX memoryItemsBySourceId ON memoryItems (sourceId);

  CREATE TABLE narrativeProposal (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isWithheld INTEGER NOT NULL,
    requestedAt TEXT NOT NULL,
    text TEXT NOT NULL
  );

  CREATE TABLE drafts (
    kind TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (ownerId, kind)
  );

  -- drafts.ownerId refers to one of four tables, so triggers replace ON DELETE CASCADE.
  CREATE TRIGGER deleteMessageDraft AFTER DELETE ON conversations
    BEGIN DELETE FROM drafts WHERE ownerId = OLD.id; END;
  CREATE TRIGGER deleteDreamDraft AFTER DELETE ON dreams
    BEGIN DELETE FROM drafts WHERE ownerId = OLD.id; END;
  CREATE TRIGGER deleteAssociationNoteDraft AFTER DELETE ON associationItems
    BEGIN DELETE FROM drafts WHERE ownerId = OLD.id; END;
  CREATE TRIGGER deleteMemoryItemDraft AFTER DELETE ON memoryItems
    BEGIN DELETE FROM drafts WHERE ownerId = OLD.id; END;
`;
