import { nextStamp, type LineItem, type Project } from '@aplomb/core';
import { aLine, aProject } from '../../support/builders';
import { YEAR } from '../scene';
import type { SyncPhone } from '../SyncPhone';
import { historyOf, type Edit } from './lostEdits';
import { choose } from './schedule';

/** Works on one phone, and notes each edit. Every edit adds its number to the record's text. */
export class User {
  private switchCount = 0;
  private switchCountAtLastSync?: number;
  private readonly ownEdits: Edit[] = [];
  private readonly binned = new Map<string, Edit>();

  constructor(
    readonly phone: SyncPhone,
    private readonly clockErrorMs: number,
    private readonly edits: Edit[],
  ) {}

  /** Puts the clock wrong if it is right, and right if it is wrong. */
  switchClock() {
    this.phone.clockErrorMs = this.clockErrorMs - this.phone.clockErrorMs;
    this.switchCount += 1;
    for (const edit of this.ownEdits) {
      edit.doubtMs = Infinity;
    }
  }

  async sync() {
    const { switchCount } = this;
    await this.phone.sync();
    this.switchCountAtLastSync = switchCount;
  }

  addProject() {
    return this.add(aProject({ city: '/' }));
  }

  async addLine(choice: number) {
    const project = choose(await this.phone.projects(), choice);
    if (project) {
      await this.add(aLine({ projectId: project.id, description: '/' }));
    }
  }

  async renameProject(choice: number) {
    const project = choose(await this.phone.projects(), choice);
    if (project) {
      await this.phone.change(project, { city: this.nextHistory(project) });
      await this.noteEdit(project);
    }
  }

  async editLine(choice: number) {
    const line = choose(await this.lines(), choice);
    if (line) {
      const description = this.nextHistory(line);
      await this.phone.change(line, { description, quantity: choice + 1 });
      await this.noteEdit(line);
    }
  }

  async deleteLine(choice: number) {
    const line = choose(await this.lines(), choice);
    if (line) {
      this.edits.push(await this.deletionOf(line));
      await this.phone.remove(line);
    }
  }

  async deleteProject(choice: number) {
    const project = choose(await this.phone.projects(), choice);
    if (project) {
      this.binned.set(project.id, await this.deletionOf(project));
      await this.phone.app.bin.put(project.id);
      // The schedule ends the 10 s, not a timer.
      this.phone.app.bin.stop();
    }
  }

  async undoDeletion(choice: number) {
    const projectId = choose([...this.binned.keys()], choice);
    if (projectId) {
      this.binned.delete(projectId);
      await this.phone.app.bin.undo(projectId);
    }
  }

  async endUndoWindow() {
    this.edits.push(...this.binned.values());
    this.binned.clear();
    await this.phone.app.bin.empty();
  }

  private async lines() {
    const projects = await this.phone.projects();
    const { records } = this.phone.app;
    return (
      await Promise.all(projects.map(({ id }) => records.list(id, 'lineItem')))
    ).flat();
  }

  private async add(record: Project | LineItem) {
    await this.phone.add(record);
    await this.noteEdit(record);
  }

  private nextHistory(record: Project | LineItem) {
    return `${historyOf(record)}${this.edits.length}/`;
  }

  private async noteEdit(record: Project | LineItem) {
    this.edits.push(await this.madeNow(await this.phone.find(record)));
  }

  private async deletionOf(record: Project | LineItem) {
    const { serverTime } = await this.phone.app.clock.now();
    const stamp = nextStamp(serverTime, record.updatedAt);
    return this.madeNow({ ...record, updatedAt: stamp, deletedAt: stamp });
  }

  private async madeNow(record: Project | LineItem) {
    const error = (await this.phone.app.clock.now()).serverTime - Date.now();
    const isErrorKnown = this.switchCountAtLastSync === this.switchCount;
    // A stamp so far ahead is always refused, and the edit must then get its true date.
    const doubtMs = error > YEAR / 2 || isErrorKnown ? 0 : Math.abs(error);
    const edit = { record, madeAt: Date.now(), doubtMs };
    this.ownEdits.push(edit);
    return edit;
  }
}
