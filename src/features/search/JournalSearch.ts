import type { JournalDatabase } from '@/storage/JournalDatabase';

import { JournalScanner } from './JournalScanner';
import { matchDocument, parseQuery, type SearchResult } from './matchDocument';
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
  private requestedResultCount = RESULT_PAGE_SIZE;
  private isPaused = true;
  private isScanRunning = false;

  constructor(
    database: JournalDatabase,
    query: string,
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

  private get shouldScan(): boolean {
    const needsResults = this.state.results.length < this.requestedResultCount;
    return needsResults && !this.isPaused && !this.scanner.isComplete;
  }

  private async runScan(): Promise<void> {
    if (this.isScanRunning || !this.shouldScan) {
      return;
    }
    this.isScanRunning = true;
    this.updateState({ status: 'scanning' });
    try {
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

  private addMatches(documents: SearchDocument[]): void {
    const { progressPercent } = this.scanner;
    const matches = documents
      .filter(({ kind }) => this.filter === 'all' || kind === this.filter)
      .flatMap((document) => matchDocument(document, this.terms) ?? []);
    if (matches.length > 0) {
      this.updateState({ results: [...this.state.results, ...matches], progressPercent });
    } else if (progressPercent !== this.state.progressPercent) {
      this.updateState({ progressPercent });
    }
  }

  private updateState(changes: Partial<SearchState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
