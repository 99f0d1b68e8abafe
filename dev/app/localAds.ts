import { MAX_ADS_PER_DAY } from '@shell/document/wallet';
import type { NetworkMonitor, RewardedAds } from '@shell/services';

/** Shows the ad and resolves true if it was watched to the end. */
type AdPresenter = () => Promise<boolean>;

/** RewardedAds without an ad network. It refuses when offline and after ten rewards in a day. */
export class LocalAds implements RewardedAds {
  private readonly rewardDates: string[] = [];
  private presenter: AdPresenter | null = null;
  private hasInternet = true;

  constructor(network: NetworkMonitor) {
    network.subscribe(({ hasInternet }) => {
      this.hasInternet = hasInternet;
    });
  }

  setPresenter(presenter: AdPresenter): void {
    this.presenter = presenter;
  }

  isReady(): boolean {
    const today = new Date().toDateString();
    const rewardCount = this.rewardDates.filter((date) => date === today).length;
    return this.presenter !== null && this.hasInternet && rewardCount < MAX_ADS_PER_DAY;
  }

  async show(): Promise<{ rewarded: boolean }> {
    if (!this.presenter || !this.isReady()) {
      throw new Error('show() was called while isReady() is false.');
    }
    const rewarded = await this.presenter();
    if (rewarded) {
      this.rewardDates.push(new Date().toDateString());
    }
    return { rewarded };
  }
}
