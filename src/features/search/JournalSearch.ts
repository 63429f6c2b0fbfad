import type { JournalDatabase } from '@/storage/JournalDatabase';

import { JournalScanner } from './JournalScanner';
import { getResultKey, matchDocument, parseQuery, type SearchResult } from './matchDocument';
import { reloadDocument } from './reloadDocument';
import type { SearchDocument, SearchKind } from './searchDocuments';
import { SEARCH_SOURCES } from './searchSources';

export const RESULT_PAGE_SIZE = 30;

export type SearchFilter = SearchKind | 'all';

export interface SearchState {
  /** `idle` means that part of the journal is unread, because no more results were requested. */
  status: 'scanning' | 'idle' | 'complete' | 'failed';
  results: SearchResult[];
  progressPercent: number;
}

/** One query's search. It reads only as much of the journal as the requested results need. */
export class JournalSearch {
  readonly terms: string[];
  private readonly scanner: JournalScanner;
  private readonly listeners = new Set<() => void>();
  private state: SearchState = { status: 'scanning', results: [], progressPercent: 0 };
  private readonly matches: SearchResult[] = [];
  /** Results of an earlier search whose dates this scan has not reached yet. */
  private previousResults: SearchResult[] = [];
  private requestedResultCount = RESULT_PAGE_SIZE;
  private isPaused = true;
  private isScanRunning = false;

  constructor(
    private readonly database: JournalDatabase,
    private readonly query: string,
    private readonly filter: SearchFilter,
  ) {
    this.terms = parseQuery(query);
    this.scanner = new JournalScanner(
      database,
      SEARCH_SOURCES.filter(({ kinds }) => filter === 'all' || kinds.includes(filter)),
    );
  }

  readonly getState = (): SearchState => this.state;

  readonly subscribeToState = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts the scan, or continues it after a pause or a failure. */
  resumeScan(): Promise<void> {
    this.isPaused = false;
    return this.runScan();
  }

  pauseScan(): void {
    this.isPaused = true;
  }

  loadNextPage(): Promise<void> {
    this.requestedResultCount = this.state.results.length + RESULT_PAGE_SIZE;
    return this.runScan();
  }

  /**
   * Returns a search of the changed journal. It starts with the current results and replaces them
   * as it scans, so that a list of them keeps its scroll position.
   */
  createRefreshedSearch(): JournalSearch {
    const search = new JournalSearch(this.database, this.query, this.filter);
    search.requestedResultCount = this.requestedResultCount;
    search.previousResults = this.state.results;
    search.updateState({ results: this.state.results });
    return search;
  }

  private get shouldScan(): boolean {
    const needsResults =
      this.matches.length < this.requestedResultCount || this.previousResults.length > 0;
    return needsResults && !this.isPaused && !this.scanner.isComplete;
  }

  private async runScan(): Promise<void> {
    if (this.isScanRunning || !this.shouldScan) {
      return;
    }
    this.isScanRunning = true;
    this.updateState({ status: 'scanning' });
    try {
      if (this.previousResults.length > 0) {
        await this.reloadPreviousResults();
      }
      while (this.shouldScan) {
        this.addMatches(await this.scanner.readDocuments());
      }
      this.updateState({ status: this.scanner.isComplete ? 'complete' : 'idle' });
    } catch {
      this.updateState({ status: 'failed' });
    } finally {
      this.isScanRunning = false;
    }
  }

  // The scan can take seconds to reach an old result, and deleted text must not stay that long.
  private async reloadPreviousResults(): Promise<void> {
    const documents = await this.database.runTransaction((transaction) =>
      Promise.all(
        this.previousResults.map(({ document }) => reloadDocument(transaction, document)),
      ),
    );
    this.previousResults = documents
      .filter((document) => document !== null)
      .flatMap((document) => matchDocument(document, this.terms) ?? []);
    this.updateState({ results: [...this.matches, ...this.previousResults] });
  }

  private addMatches(documents: SearchDocument[]): void {
    const { progressPercent } = this.scanner;
    const newMatches = documents
      .filter(({ kind }) => this.filter === 'all' || kind === this.filter)
      .flatMap((document) => matchDocument(document, this.terms) ?? []);
    this.matches.push(...newMatches);
    this.removeRescannedResults(documents.at(-1)?.date, newMatches);
    const results = [...this.matches, ...this.previousResults];
    if (newMatches.length > 0 || results.length !== this.state.results.length) {
      this.updateState({ results, progressPercent });
    } else if (progressPercent !== this.state.progressPercent) {
      this.updateState({ progressPercent });
    }
  }

  private removeRescannedResults(reachedDate: Date | undefined, newMatches: SearchResult[]): void {
    if (this.scanner.isComplete) {
      this.previousResults = [];
    } else if (reachedDate) {
      // An edit can move a document to a later date than that of its previous result.
      const newKeys = new Set(newMatches.map(getResultKey));
      this.previousResults = this.previousResults.filter(
        (result) => result.document.date < reachedDate && !newKeys.has(getResultKey(result)),
      );
    }
  }

  private updateState(changes: Partial<SearchState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
