import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import accounts from '@/dev/accounts.json';
import type { Schemas } from '@/services/types';

// The server closes an idle connection, and a request sent on it at that moment would fail.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

/** The password of the seeded logins, and of every user that a test creates. */
export const PASSWORD = accounts.password;

/** A second client of the API, as the web workspace is. */
export class ApiUser {
  private constructor(
    readonly http: AxiosInstance,
    readonly session: Schemas['Session'],
  ) {}

  static async signIn(baseURL: string, email: string) {
    const { data } = await axios.post(`${baseURL}/auth/password`, { email, password: PASSWORD });
    const headers = { Authorization: `Bearer ${data.accessToken}` };
    return new ApiUser(axios.create({ baseURL, headers }), data);
  }

  get email() {
    return this.session.user.email;
  }

  async get(url: string, params?: object) {
    return (await this.http.get(url, { params })).data;
  }

  async post(url: string, body?: object) {
    return (await this.http.post(url, body)).data;
  }

  async patch(url: string, body: object) {
    return (await this.http.patch(url, body)).data;
  }

  async put(url: string, body: object) {
    return (await this.http.put(url, body)).data;
  }
}

/** A workspace that belongs to one test, with an admin and a broker. */
export class TestWorkspace {
  private constructor(
    readonly baseURL: string,
    readonly admin: ApiUser,
    readonly broker: Schemas['BrokerRead'],
  ) {}

  static async create(baseURL: string, { name = 'Test Capital', fundingEnabled = true } = {}) {
    const adminEmail = `dana@${randomUUID().slice(0, 8)}.example`;
    await axios.post(`${baseURL}/dev/workspaces`, {
      name,
      fundingEnabled,
      adminEmail,
      adminName: 'Dana Reyes',
      adminPassword: PASSWORD,
    });
    const admin = await ApiUser.signIn(baseURL, adminEmail);
    const broker = await admin.post('/brokers', {
      name: 'Summit ISO',
      email: 'priya@summitiso.example',
    });
    return new TestWorkspace(baseURL, admin, broker);
  }

  async createUser(role: Schemas['Role'], name: string) {
    const email = `${randomUUID().slice(0, 8)}@${this.admin.email.split('@')[1]}`;
    await this.admin.post('/users', { email, name, role, password: PASSWORD });
    return ApiUser.signIn(this.baseURL, email);
  }

  createDeal(fields: Partial<Schemas['DealCreate']> = {}): Promise<Schemas['DealRead']> {
    return this.admin.post('/deals', {
      merchantName: 'Marlowe Street Bakery',
      amountRequested: '85000',
      brokerId: this.broker.id,
      ...fields,
    });
  }

  /** Returns "Merchant 1 Inc" and the following deals, in the order of Cases. */
  async createNumberedDeals(dealCount: number) {
    const deals = [];
    for (let number = dealCount; number > 0; number--) {
      deals.unshift(await this.createDeal({ merchantName: `Merchant ${number} Inc` }));
    }
    return deals;
  }
}
