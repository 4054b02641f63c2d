import { getNextStrokeStart } from '../../domain/ink/getNextStrokeStart';
import type { Stroke } from '../../domain/ink/stroke';
import type { StrokeStart } from '../../domain/ink/strokeStart';
import {
  addStroke,
  createEmptyGlyphInk,
  type GlyphInk,
  resetAfterMiss,
} from '../../domain/writing/glyphInk';
import { getWriteHint, type WriteHint } from '../../domain/writing/writeHelp';
import { RestartableTimer } from '../async/RestartableTimer';
import { makeStoreObservable } from '../makeStoreObservable';

import type { LevelContext } from './levelContext';

const SLIDE_DELAY_MS = 600;

/** A glyph can be matched before the child has added an optional stroke, such as a bar of I. */
const UNFINISHED_GUIDE_SLIDE_DELAY_MS = 1500;

/** The ink of each glyph, and which glyph the canvas shows. */
export class CanvasStore {
  /** One entry for each character of the writing target, spaces included. */
  glyphs: readonly GlyphInk[];
  glyphIndex = 0;
  /** What to fix in the current glyph. Set by a miss, and cleared by the next touch. */
  hint: WriteHint | null = null;
  /** The erased ink that `hint` refers to. */
  rejectedStrokes: readonly Stroke[] = [];
  isDemonstrating = true;
  /** Increases when a touch loses its glyph or its stage. The view then drops the live stroke. */
  interruptedTouchCount = 0;
  /** While true, the ink cannot change. */
  isReadOnly = false;
  private touchState: 'none' | 'active' | 'interrupted' = 'none';
  private readonly slideTimer = new RestartableTimer();

  constructor(
    text: string,
    private readonly context: LevelContext,
  ) {
    this.glyphs = [...text].map(createEmptyGlyphInk);
    makeStoreObservable(this);
  }

  get currentGlyph(): GlyphInk {
    const glyph = this.glyphs[this.glyphIndex];
    if (glyph === undefined) throw new RangeError(`glyphIndex ${this.glyphIndex} is out of range`);
    return glyph;
  }

  get isTouched(): boolean {
    return this.touchState === 'active';
  }

  get hasInk(): boolean {
    return this.currentGlyph.strokes.length > 0;
  }

  /** Where the start marker goes. Null once the ink covers the guide. */
  get nextStrokeStart(): StrokeStart | null {
    return getNextStrokeStart(this.currentGlyph.strokes, this.currentGlyph.character);
  }

  /** True when no later glyph is left to write. */
  get isLastGlyph(): boolean {
    return this.nextGlyphIndex === -1;
  }

  private get nextGlyphIndex(): number {
    return this.glyphs.findIndex(
      ({ character, assessment }, index) =>
        index > this.glyphIndex && character !== ' ' && assessment !== 'matched',
    );
  }

  /** Call when a pointer goes down. The canvas never slides under a finger. */
  beginTouch(): void {
    this.touchState = 'active';
    this.isDemonstrating = false;
    this.hint = null;
    this.slideTimer.cancel();
  }

  /** `stroke` is in the units of the current glyph, or null if the touch left no ink. */
  endTouch(stroke: Stroke | null): void {
    const wasInterrupted = this.touchState === 'interrupted';
    this.touchState = 'none';
    if (this.isReadOnly || wasInterrupted) return;
    if (stroke !== null) {
      const glyph = addStroke(this.currentGlyph, stroke);
      if (glyph.assessment === 'matched' && this.currentGlyph.assessment !== 'matched') {
        this.context.effectPlayer.playChime('glyphMatched');
      }
      this.replaceCurrentGlyph(glyph);
    }
    this.scheduleSlide();
  }

  /** Moves on from a glyph that has ink. On an empty glyph, shows how to write it. */
  showNextGlyph(): void {
    if (this.isReadOnly || this.isLastGlyph) return;
    this.showGlyph(this.hasInk ? this.nextGlyphIndex : this.glyphIndex);
  }

  /** Erases the current glyph. On an empty canvas, goes back one glyph. */
  clearGlyph(): void {
    if (this.isReadOnly) return;
    this.interruptTouch();
    this.slideTimer.cancel();
    if (this.hasInk) {
      this.replaceCurrentGlyph(createEmptyGlyphInk(this.currentGlyph.character));
    } else if (this.glyphIndex > 0) {
      const followsSpace = this.glyphs[this.glyphIndex - 1]?.character === ' ';
      this.showGlyph(this.glyphIndex - (followsSpace ? 2 : 1));
    }
  }

  /** Shows the first glyph that was not accepted, and erases the ink of all such glyphs. */
  eraseRejectedGlyphs(): void {
    this.glyphIndex = this.glyphs.findIndex((glyph) => !glyph.isAccepted);
    this.hint = getWriteHint(this.currentGlyph);
    this.rejectedStrokes = this.currentGlyph.strokes;
    this.glyphs = this.glyphs.map(resetAfterMiss);
  }

  setDemonstrating(isDemonstrating: boolean): void {
    this.isDemonstrating = isDemonstrating;
  }

  finishDemonstration(): void {
    this.isDemonstrating = false;
  }

  setReadOnly(isReadOnly: boolean): void {
    this.isReadOnly = isReadOnly;
    this.interruptTouch();
    this.slideTimer.cancel();
  }

  private interruptTouch(): void {
    if (!this.isTouched) return;
    this.touchState = 'interrupted';
    this.interruptedTouchCount++;
  }

  private scheduleSlide(): void {
    if (this.currentGlyph.assessment !== 'matched' || this.isLastGlyph) return;
    const delayMs =
      this.nextStrokeStart === null ? SLIDE_DELAY_MS : UNFINISHED_GUIDE_SLIDE_DELAY_MS;
    this.slideTimer.restart(delayMs, this.showNextGlyph);
  }

  private showGlyph(glyphIndex: number): void {
    this.interruptTouch();
    this.slideTimer.cancel();
    this.glyphIndex = glyphIndex;
    this.hint = null;
    this.isDemonstrating = !this.hasInk;
    void this.context.voice.speakUtterances([this.currentGlyph.character]);
  }

  private replaceCurrentGlyph(glyph: GlyphInk): void {
    this.glyphs = this.glyphs.map((other, index) => (index === this.glyphIndex ? glyph : other));
  }
}
