/** One animated channel. Between keys it holds the earlier value. */
export class KeyTrack<Value> {
  private readonly valueByFrame = new Map<number, Value>();
  private sortedFrames: number[] = [];

  getFrames(): readonly number[] {
    return this.sortedFrames;
  }

  hasKeys(): boolean {
    return this.valueByFrame.size > 0;
  }

  writeKeys(startFrame: number, values: Value[]): void {
    values.forEach((value, index) => this.valueByFrame.set(startFrame + index, value));
    this.sortedFrames = [...this.valueByFrame.keys()].sort((first, second) => first - second);
  }

  getValue(frame: number): Value | undefined {
    const keyedFrame =
      this.sortedFrames.findLast((keyed) => keyed <= frame) ?? this.sortedFrames[0];
    return keyedFrame === undefined ? undefined : this.valueByFrame.get(keyedFrame);
  }
}
