/* eslint-disable */
/* tslint:disable */
// @ts-nocheck
/*
 * ---------------------------------------------------------------
 * ## THIS FILE WAS GENERATED VIA SWAGGER-TYPESCRIPT-API        ##
 * ##                                                           ##
 * ## AUTHOR: acacode                                           ##
 * ## SOURCE: https://github.com/acacode/swagger-typescript-api ##
 * ---------------------------------------------------------------
 */

import axios from "axios";
export class HttpClient {
  instance;
  securityData = null;
  securityWorker;
  secure;
  format;
  constructor({ securityWorker, secure, format, ...axiosConfig } = {}) {
    this.instance = axios.create({
      ...axiosConfig,
      baseURL: axiosConfig.baseURL || "",
    });
    this.secure = secure;
    this.format = format;
    this.securityWorker = securityWorker;
  }
  setSecurityData = (data) => {
    this.securityData = data;
  };
  mergeRequestParams(params1, params2) {
    const method = params1.method || (params2 && params2.method);
    return {
      ...this.instance.defaults,
      ...params1,
      ...(params2 || {}),
      headers: {
        ...((method && this.instance.defaults.headers[method.toLowerCase()]) ||
          {}),
        ...(params1.headers || {}),
        ...((params2 && params2.headers) || {}),
      },
    };
  }
  stringifyFormItem(formItem) {
    if (typeof formItem === "object" && formItem !== null) {
      return JSON.stringify(formItem);
    } else {
      return `${formItem}`;
    }
  }
  createFormData(input) {
    if (input instanceof FormData) {
      return input;
    }
    return Object.keys(input || {}).reduce((formData, key) => {
      const property = input[key];
      const propertyContent = property instanceof Array ? property : [property];
      for (const formItem of propertyContent) {
        const isFileType = formItem instanceof Blob || formItem instanceof File;
        formData.append(
          key,
          isFileType ? formItem : this.stringifyFormItem(formItem),
        );
      }
      return formData;
    }, new FormData());
  }
  request = async ({ secure, path, type, query, format, body, ...params }) => {
    const secureParams =
      ((typeof secure === "boolean" ? secure : this.secure) &&
        this.securityWorker &&
        (await this.securityWorker(this.securityData))) ||
      {};
    const requestParams = this.mergeRequestParams(params, secureParams);
    const responseFormat = format || this.format || undefined;
    if (
      type === "multipart/form-data" &&
      body &&
      body !== null &&
      typeof body === "object"
    ) {
      body = this.createFormData(body);
    }
    if (
      type === "text/plain" &&
      body &&
      body !== null &&
      typeof body !== "string"
    ) {
      body = JSON.stringify(body);
    }
    return this.instance
      .request({
        ...requestParams,
        headers: {
          ...(requestParams.headers || {}),
          ...(type ? { "Content-Type": type } : {}),
        },
        params: query,
        responseType: responseFormat,
        data: body,
        url: path,
      })
      .then((response) => response.data);
  };
}
/**
 * @title Haulyard API
 * @version 1.0.0
 *
 * Amounts are integer paise. Writes accept an `Idempotency-Key` header. Errors are RFC 9457 problem details with a stable `code`.
 */
export class Api {
  http;
  constructor(http) {
    this.http = http;
  }
  community = {
    /**
     * No description
     *
     * @tags community
     * @name ReportAbuse
     * @summary Reports a profile or a load to the admins. Reporting it again replaces the reason.
     * @request POST:/abuse-reports
     * @secure
     */
    reportAbuse: (data, params = {}) =>
      this.http.request({
        path: `/abuse-reports`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags community
     * @name ListProfiles
     * @summary The directory of orgs, longest-standing first.
     * @request GET:/profiles
     * @secure
     */
    listProfiles: (query, params = {}) =>
      this.http.request({
        path: `/profiles`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags community
     * @name GetProfile
     * @request GET:/profiles/{id}
     * @secure
     */
    getProfile: (id, params = {}) =>
      this.http.request({
        path: `/profiles/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags community
     * @name RecommendOrg
     * @summary Recommends an org with which the caller's has a delivered trip.
     * @request PUT:/profiles/{id}/recommendation
     * @secure
     */
    recommendOrg: (id, params = {}) =>
      this.http.request({
        path: `/profiles/${id}/recommendation`,
        method: "PUT",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags community
     * @name WithdrawRecommendation
     * @request DELETE:/profiles/{id}/recommendation
     * @secure
     */
    withdrawRecommendation: (id, params = {}) =>
      this.http.request({
        path: `/profiles/${id}/recommendation`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags community
     * @name ListProfileReviews
     * @request GET:/profiles/{id}/reviews
     * @secure
     */
    listProfileReviews: (id, query, params = {}) =>
      this.http.request({
        path: `/profiles/${id}/reviews`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags community
     * @name CreateReview
     * @summary Reviews the other party of a delivered trip, once.
     * @request POST:/reviews
     * @secure
     */
    createReview: (data, params = {}) =>
      this.http.request({
        path: `/reviews`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags community
     * @name ListTripReviews
     * @summary The reviews that the two parties of a trip have written.
     * @request GET:/trips/{id}/reviews
     * @secure
     */
    listTripReviews: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/reviews`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  admin = {
    /**
     * No description
     *
     * @tags admin
     * @name ListAbuseReports
     * @summary The open reports, oldest first.
     * @request GET:/admin/abuse-reports
     * @secure
     */
    listAbuseReports: (query, params = {}) =>
      this.http.request({
        path: `/admin/abuse-reports`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name DismissAbuseReport
     * @request POST:/admin/abuse-reports/{id}/dismiss
     * @secure
     */
    dismissAbuseReport: (id, params = {}) =>
      this.http.request({
        path: `/admin/abuse-reports/${id}/dismiss`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name UnlockAccount
     * @summary Lets an account that has been unused for 90 days sign in with a code alone.
     * @request POST:/admin/account-unlocks
     * @secure
     */
    unlockAccount: (data, params = {}) =>
      this.http.request({
        path: `/admin/account-unlocks`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name ListAuditEntries
     * @summary Every admin action and gate override, newest first.
     * @request GET:/admin/audit-log
     * @secure
     */
    listAuditEntries: (query, params = {}) =>
      this.http.request({
        path: `/admin/audit-log`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name ListFailedJobs
     * @request GET:/admin/failed-jobs
     * @secure
     */
    listFailedJobs: (query, params = {}) =>
      this.http.request({
        path: `/admin/failed-jobs`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name RetryJob
     * @summary Queues a failed job again, with a full set of attempts.
     * @request POST:/admin/failed-jobs/{id}/retry
     * @secure
     */
    retryJob: (id, params = {}) =>
      this.http.request({
        path: `/admin/failed-jobs/${id}/retry`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name ListOrgFiles
     * @summary The orgs that await verification, or those that match `search`; oldest first.
     * @request GET:/admin/orgs
     * @secure
     */
    listOrgFiles: (query, params = {}) =>
      this.http.request({
        path: `/admin/orgs`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name GetOrgFile
     * @request GET:/admin/orgs/{id}
     * @secure
     */
    getOrgFile: (id, params = {}) =>
      this.http.request({
        path: `/admin/orgs/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name ApproveOrg
     * @request POST:/admin/orgs/{id}/approve
     * @secure
     */
    approveOrg: (id, data, params = {}) =>
      this.http.request({
        path: `/admin/orgs/${id}/approve`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name RejectOrg
     * @request POST:/admin/orgs/{id}/reject
     * @secure
     */
    rejectOrg: (id, data, params = {}) =>
      this.http.request({
        path: `/admin/orgs/${id}/reject`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name SuspendOrg
     * @summary Takes the org's roles and API keys away, hides it, withdraws its offers and closes the reports about it.
     * @request POST:/admin/orgs/{id}/suspend
     * @secure
     */
    suspendOrg: (id, data, params = {}) =>
      this.http.request({
        path: `/admin/orgs/${id}/suspend`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name LiftSuspension
     * @request POST:/admin/orgs/{id}/unsuspend
     * @secure
     */
    liftSuspension: (id, params = {}) =>
      this.http.request({
        path: `/admin/orgs/${id}/unsuspend`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name GetQueueCounts
     * @request GET:/admin/queues
     * @secure
     */
    getQueueCounts: (params = {}) =>
      this.http.request({
        path: `/admin/queues`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name ListReportedPayments
     * @summary The transfers that a payer has reported and the payee has not confirmed, each by its first payment; oldest first.
     * @request GET:/admin/reported-payments
     * @secure
     */
    listReportedPayments: (query, params = {}) =>
      this.http.request({
        path: `/admin/reported-payments`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags admin
     * @name SearchTrips
     * @request GET:/admin/trip-search
     * @secure
     */
    searchTrips: (query, params = {}) =>
      this.http.request({
        path: `/admin/trip-search`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
  };
  carriers = {
    /**
     * No description
     *
     * @tags carriers
     * @name ListCarrierLinks
     * @request GET:/admin/carrier-links
     * @secure
     */
    listCarrierLinks: (params = {}) =>
      this.http.request({
        path: `/admin/carrier-links`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags carriers
     * @name CreateCarrierLink
     * @summary Connects a carrier. It may have one link of each kind.
     * @request POST:/admin/carrier-links
     * @secure
     */
    createCarrierLink: (data, params = {}) =>
      this.http.request({
        path: `/admin/carrier-links`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags carriers
     * @name GetCarrierLink
     * @request GET:/admin/carrier-links/{id}
     * @secure
     */
    getCarrierLink: (id, params = {}) =>
      this.http.request({
        path: `/admin/carrier-links/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags carriers
     * @name UpdateCarrierLink
     * @request PUT:/admin/carrier-links/{id}
     * @secure
     */
    updateCarrierLink: (id, data, params = {}) =>
      this.http.request({
        path: `/admin/carrier-links/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags carriers
     * @name RenewInboundSecret
     * @summary Makes the secret with which the line posts to an EDI link, in place of any earlier one. It is shown only here.
     * @request POST:/admin/carrier-links/{id}/inbound-secret
     * @secure
     */
    renewInboundSecret: (id, params = {}) =>
      this.http.request({
        path: `/admin/carrier-links/${id}/inbound-secret`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags carriers
     * @name TestCarrierLink
     * @summary Asks a DCSA link about a reference now, even while the link is paused or off. No event is stored.
     * @request POST:/admin/carrier-links/{id}/test
     * @secure
     */
    testCarrierLink: (id, data, params = {}) =>
      this.http.request({
        path: `/admin/carrier-links/${id}/test`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags carriers
     * @name ListCarriers
     * @summary Every catalogued line and NVOCC, those that serve India first.
     * @request GET:/carriers
     * @secure
     */
    listCarriers: (params = {}) =>
      this.http.request({
        path: `/carriers`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  edi = {
    /**
     * No description
     *
     * @tags edi
     * @name ListLinkMessages
     * @summary A link's messages in both directions, newest first.
     * @request GET:/admin/carrier-links/{id}/messages
     * @secure
     */
    listLinkMessages: (id, query, params = {}) =>
      this.http.request({
        path: `/admin/carrier-links/${id}/messages`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags edi
     * @name UploadEdi
     * @summary Takes a file from an admin as if the line had posted it.
     * @request POST:/admin/carrier-links/{id}/messages
     * @secure
     */
    uploadEdi: (id, data, params = {}) =>
      this.http.request({
        path: `/admin/carrier-links/${id}/messages`,
        method: "POST",
        body: data,
        secure: true,
        type: "multipart/form-data",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags edi
     * @name ReplayCarrierMessage
     * @summary Reads an inbound file again, or sends an undelivered CODECO again.
     * @request POST:/admin/carrier-messages/{id}/replay
     * @secure
     */
    replayCarrierMessage: (id, params = {}) =>
      this.http.request({
        path: `/admin/carrier-messages/${id}/replay`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags edi
     * @name DownloadCarrierMessage
     * @summary The message as a file: any for an admin, and its own CODECOs for a yard.
     * @request GET:/carrier-messages/{id}/file
     * @secure
     */
    downloadCarrierMessage: (id, params = {}) =>
      this.http.request({
        path: `/carrier-messages/${id}/file`,
        method: "GET",
        secure: true,
        ...params,
      }),
    /**
     * No description
     *
     * @tags edi
     * @name ReceiveEdi
     * @summary Where a line posts an EDIFACT or X12 file of at most 10 MiB, with the link's secret as its bearer token. The file is kept even if it has errors, which the reply lists. Posting it again changes nothing.
     * @request POST:/edi/{id}
     * @secure
     */
    receiveEdi: (id, data, params = {}) =>
      this.http.request({
        path: `/edi/${id}`,
        method: "POST",
        body: data,
        secure: true,
        type: "text/plain",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags edi
     * @name ListGateReports
     * @summary The yard's CODECOs, newest first.
     * @request GET:/yards/{id}/gate-reports
     * @secure
     */
    listGateReports: (id, query, params = {}) =>
      this.http.request({
        path: `/yards/${id}/gate-reports`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags edi
     * @name ListLineOrders
     * @summary The yard's orders that are not cancelled, newest first.
     * @request GET:/yards/{id}/line-orders
     * @secure
     */
    listLineOrders: (id, query, params = {}) =>
      this.http.request({
        path: `/yards/${id}/line-orders`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
  };
  support = {
    /**
     * No description
     *
     * @tags support
     * @name ListConversations
     * @summary The conversations, by their latest message.
     * @request GET:/admin/conversations
     * @secure
     */
    listConversations: (query, params = {}) =>
      this.http.request({
        path: `/admin/conversations`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags support
     * @name GetConversation
     * @summary `id` is the user's.
     * @request GET:/admin/conversations/{id}
     * @secure
     */
    getConversation: (id, params = {}) =>
      this.http.request({
        path: `/admin/conversations/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags support
     * @name ListConversationMessages
     * @request GET:/admin/conversations/{id}/messages
     * @secure
     */
    listConversationMessages: (id, query, params = {}) =>
      this.http.request({
        path: `/admin/conversations/${id}/messages`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags support
     * @name SendReply
     * @summary Replies, and alerts the user unless an earlier reply is still unread.
     * @request POST:/admin/conversations/{id}/messages
     * @secure
     */
    sendReply: (id, data, params = {}) =>
      this.http.request({
        path: `/admin/conversations/${id}/messages`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags support
     * @name MarkConversationRead
     * @request POST:/admin/conversations/{id}/read
     * @secure
     */
    markConversationRead: (id, params = {}) =>
      this.http.request({
        path: `/admin/conversations/${id}/read`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags support
     * @name GetSupport
     * @request GET:/support
     * @secure
     */
    getSupport: (params = {}) =>
      this.http.request({
        path: `/support`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags support
     * @name ListSupportMessages
     * @summary The caller's conversation, newest first.
     * @request GET:/support/messages
     * @secure
     */
    listSupportMessages: (query, params = {}) =>
      this.http.request({
        path: `/support/messages`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags support
     * @name SendSupportMessage
     * @request POST:/support/messages
     * @secure
     */
    sendSupportMessage: (data, params = {}) =>
      this.http.request({
        path: `/support/messages`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags support
     * @name MarkSupportRead
     * @request POST:/support/read
     * @secure
     */
    markSupportRead: (params = {}) =>
      this.http.request({
        path: `/support/read`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  invoices = {
    /**
     * No description
     *
     * @tags invoices
     * @name ListDisputes
     * @summary The invoices in dispute, for an admin.
     * @request GET:/admin/disputes
     * @secure
     */
    listDisputes: (query, params = {}) =>
      this.http.request({
        path: `/admin/disputes`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invoices
     * @name ApproveInvoice
     * @summary Approves a submitted invoice and gives it its number. Approval is final.
     * @request POST:/invoices/{id}/approve
     * @secure
     */
    approveInvoice: (id, data, params = {}) =>
      this.http.request({
        path: `/invoices/${id}/approve`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invoices
     * @name DecideDispute
     * @summary An admin ends a dispute by approving the invoice, as it stands or with other charges.
     * @request POST:/invoices/{id}/decision
     * @secure
     */
    decideDispute: (id, data, params = {}) =>
      this.http.request({
        path: `/invoices/${id}/decision`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invoices
     * @name DisputeInvoice
     * @summary Disputes a submitted invoice, or adds a reply and evidence to an open dispute.
     * @request POST:/invoices/{id}/dispute
     * @secure
     */
    disputeInvoice: (id, data, params = {}) =>
      this.http.request({
        path: `/invoices/${id}/dispute`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invoices
     * @name SubmitInvoice
     * @summary Freezes the draft or disputed invoice of a delivered trip and sends it to the shipper.
     * @request POST:/invoices/{id}/submit
     * @secure
     */
    submitInvoice: (id, params = {}) =>
      this.http.request({
        path: `/invoices/${id}/submit`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invoices
     * @name GetHaltingSuggestion
     * @summary The halting that the trip's recorded times support.
     * @request GET:/trips/{id}/halting-suggestion
     * @secure
     */
    getHaltingSuggestion: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/halting-suggestion`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invoices
     * @name GetInvoice
     * @summary A trip's invoice. The shipper sees it once it is submitted.
     * @request GET:/trips/{id}/invoice
     * @secure
     */
    getInvoice: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/invoice`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invoices
     * @name SaveInvoice
     * @summary Creates or replaces the trip's draft invoice, or corrects a disputed one.
     * @request PUT:/trips/{id}/invoice
     * @secure
     */
    saveInvoice: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/invoice`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invoices
     * @name DownloadInvoice
     * @summary The tax invoice as a PDF. Until approval it is a pro forma invoice with no number.
     * @request GET:/trips/{id}/invoice/pdf
     * @secure
     */
    downloadInvoice: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/invoice/pdf`,
        method: "GET",
        secure: true,
        ...params,
      }),
  };
  partners = {
    /**
     * No description
     *
     * @tags partners
     * @name ListApiKeys
     * @request GET:/api-keys
     * @secure
     */
    listApiKeys: (params = {}) =>
      this.http.request({
        path: `/api-keys`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags partners
     * @name CreateApiKey
     * @summary Creates a key, up to 10. `Idempotency-Key` is ignored, because a replay would need the token to be stored.
     * @request POST:/api-keys
     * @secure
     */
    createApiKey: (data, params = {}) =>
      this.http.request({
        path: `/api-keys`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags partners
     * @name RevokeApiKey
     * @request DELETE:/api-keys/{id}
     * @secure
     */
    revokeApiKey: (id, params = {}) =>
      this.http.request({
        path: `/api-keys/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags partners
     * @name GetApiReference
     * @request GET:/docs
     * @secure
     */
    getApiReference: (params = {}) =>
      this.http.request({
        path: `/docs`,
        method: "GET",
        secure: true,
        ...params,
      }),
    /**
     * No description
     *
     * @tags partners
     * @name GetOpenapiDocument
     * @request GET:/openapi.json
     * @secure
     */
    getOpenapiDocument: (params = {}) =>
      this.http.request({
        path: `/openapi.json`,
        method: "GET",
        secure: true,
        ...params,
      }),
    /**
     * No description
     *
     * @tags partners
     * @name ListWebhooks
     * @request GET:/webhooks
     * @secure
     */
    listWebhooks: (params = {}) =>
      this.http.request({
        path: `/webhooks`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags partners
     * @name CreateWebhook
     * @summary Adds an address that receives the org's events, up to 5. `Idempotency-Key` is ignored, as the reply holds a secret.
     * @request POST:/webhooks
     * @secure
     */
    createWebhook: (data, params = {}) =>
      this.http.request({
        path: `/webhooks`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags partners
     * @name RemoveWebhook
     * @request DELETE:/webhooks/{id}
     * @secure
     */
    removeWebhook: (id, params = {}) =>
      this.http.request({
        path: `/webhooks/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags partners
     * @name ListWebhookDeliveries
     * @summary The last 30 days' deliveries, newest first.
     * @request GET:/webhooks/{id}/deliveries
     * @secure
     */
    listWebhookDeliveries: (id, query, params = {}) =>
      this.http.request({
        path: `/webhooks/${id}/deliveries`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags partners
     * @name SendTestEvent
     * @summary Queues a `webhook.test` event.
     * @request POST:/webhooks/{id}/test
     * @secure
     */
    sendTestEvent: (id, params = {}) =>
      this.http.request({
        path: `/webhooks/${id}/test`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  appointments = {
    /**
     * No description
     *
     * @tags appointments
     * @name ListAppointments
     * @summary A no-show or a denied truck can still be admitted, so it counts as still to come for 12 hours.
     * @request GET:/appointments
     * @secure
     */
    listAppointments: (query, params = {}) =>
      this.http.request({
        path: `/appointments`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags appointments
     * @name CreateAppointment
     * @request POST:/appointments
     * @secure
     */
    createAppointment: (data, params = {}) =>
      this.http.request({
        path: `/appointments`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags appointments
     * @name GetAppointment
     * @request GET:/appointments/{id}
     * @secure
     */
    getAppointment: (id, params = {}) =>
      this.http.request({
        path: `/appointments/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags appointments
     * @name UpdateAppointment
     * @summary Reschedules an appointment, or changes its truck or container. Its yard cannot change.
     * @request PUT:/appointments/{id}
     * @secure
     */
    updateAppointment: (id, data, params = {}) =>
      this.http.request({
        path: `/appointments/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags appointments
     * @name CancelAppointment
     * @request POST:/appointments/{id}/cancel
     * @secure
     */
    cancelAppointment: (id, params = {}) =>
      this.http.request({
        path: `/appointments/${id}/cancel`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags appointments
     * @name ListYardAppointments
     * @summary Today's appointments that are still to be admitted, and the trucks in the yard, by slot time.
     * @request GET:/yards/{id}/appointments
     * @secure
     */
    listYardAppointments: (id, query, params = {}) =>
      this.http.request({
        path: `/yards/${id}/appointments`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags appointments
     * @name ListGateSlots
     * @summary The hours of one day that a yard can still be booked for.
     * @request GET:/yards/{id}/gate-slots
     * @secure
     */
    listGateSlots: (id, query, params = {}) =>
      this.http.request({
        path: `/yards/${id}/gate-slots`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags appointments
     * @name CreateWalkIn
     * @summary Records a truck that came with no appointment. Admitting it needs an override.
     * @request POST:/yards/{id}/walk-ins
     * @secure
     */
    createWalkIn: (id, data, params = {}) =>
      this.http.request({
        path: `/yards/${id}/walk-ins`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
  };
  gate = {
    /**
     * No description
     *
     * @tags gate
     * @name RecordDeparture
     * @summary Records that an admitted truck has left with no container, which ends its turnaround time.
     * @request POST:/appointments/{id}/departure
     * @secure
     */
    recordDeparture: (id, params = {}) =>
      this.http.request({
        path: `/appointments/${id}/departure`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags gate
     * @name RunGateChecks
     * @summary What a decision with these readings would find. A reading of the right plate marks the truck `arrived`.
     * @request POST:/appointments/{id}/gate-checks
     * @secure
     */
    runGateChecks: (id, data, params = {}) =>
      this.http.request({
        path: `/appointments/${id}/gate-checks`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags gate
     * @name ListAppointmentEvents
     * @summary An appointment's decisions, newest first.
     * @request GET:/appointments/{id}/gate-events
     * @secure
     */
    listAppointmentEvents: (id, params = {}) =>
      this.http.request({
        path: `/appointments/${id}/gate-events`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags gate
     * @name CreateGateEvent
     * @summary Allows or denies a truck. Allowing a drop in opens its yard visit, and allowing a pickup out closes one.
     * @request POST:/appointments/{id}/gate-events
     * @secure
     */
    createGateEvent: (id, data, params = {}) =>
      this.http.request({
        path: `/appointments/${id}/gate-events`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags gate
     * @name DownloadInterchangeReceipt
     * @request GET:/appointments/{id}/interchange-receipt
     * @secure
     */
    downloadInterchangeReceipt: (id, params = {}) =>
      this.http.request({
        path: `/appointments/${id}/interchange-receipt`,
        method: "GET",
        secure: true,
        ...params,
      }),
    /**
     * No description
     *
     * @tags gate
     * @name CreateGateScan
     * @request POST:/gate-scans
     * @secure
     */
    createGateScan: (data, params = {}) =>
      this.http.request({
        path: `/gate-scans`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags gate
     * @name ListGateLog
     * @summary A yard's decisions, newest first.
     * @request GET:/yards/{id}/gate-events
     * @secure
     */
    listGateLog: (id, query, params = {}) =>
      this.http.request({
        path: `/yards/${id}/gate-events`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags gate
     * @name GetGateSummary
     * @request GET:/yards/{id}/gate-summary
     * @secure
     */
    getGateSummary: (id, params = {}) =>
      this.http.request({
        path: `/yards/${id}/gate-summary`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  auth = {
    /**
     * No description
     *
     * @tags auth
     * @name RequestCode
     * @summary Sends a sign-in code. The reply is the same whether or not the number is registered.
     * @request POST:/auth/otp/request
     * @secure
     */
    requestCode: (data, params = {}) =>
      this.http.request({
        path: `/auth/otp/request`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name VerifyCode
     * @summary Exchanges a code for a token, and creates the account if the number is new.
     * @request POST:/auth/otp/verify
     * @secure
     */
    verifyCode: (data, params = {}) =>
      this.http.request({
        path: `/auth/otp/verify`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name RefreshSession
     * @summary Issues a new token for the session, with the user's current roles.
     * @request POST:/auth/refresh
     * @secure
     */
    refreshSession: (params = {}) =>
      this.http.request({
        path: `/auth/refresh`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name SignOut
     * @summary Ends the caller's session.
     * @request POST:/auth/sign-out
     * @secure
     */
    signOut: (params = {}) =>
      this.http.request({
        path: `/auth/sign-out`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  bookings = {
    /**
     * No description
     *
     * @tags bookings
     * @name AcceptBid
     * @summary Accepts a bid on the caller's load.
     * @request POST:/bids/{id}/accept
     * @secure
     */
    acceptBid: (id, params = {}) =>
      this.http.request({
        path: `/bids/${id}/accept`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags bookings
     * @name BookLoad
     * @summary Book now: takes containers at the posted price, or at the rate of the caller's contract that fits the load.
     * @request POST:/loads/{id}/bookings
     * @secure
     */
    bookLoad: (id, data, params = {}) =>
      this.http.request({
        path: `/loads/${id}/bookings`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
  };
  bids = {
    /**
     * No description
     *
     * @tags bids
     * @name WithdrawBid
     * @request POST:/bids/{id}/withdraw
     * @secure
     */
    withdrawBid: (id, params = {}) =>
      this.http.request({
        path: `/bids/${id}/withdraw`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags bids
     * @name ListLoadBids
     * @summary A load's bids, active and lowest first: all of them for its poster, and its own for a bidder. A replaced bid is left out.
     * @request GET:/loads/{id}/bids
     * @secure
     */
    listLoadBids: (id, query, params = {}) =>
      this.http.request({
        path: `/loads/${id}/bids`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags bids
     * @name PlaceBid
     * @summary Places a bid, replacing the org's active one.
     * @request POST:/loads/{id}/bids
     * @secure
     */
    placeBid: (id, data, params = {}) =>
      this.http.request({
        path: `/loads/${id}/bids`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags bids
     * @name ListPlacedBids
     * @summary The bids that the caller's org has placed, newest first.
     * @request GET:/me/bids
     * @secure
     */
    listPlacedBids: (query, params = {}) =>
      this.http.request({
        path: `/me/bids`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
  };
  billing = {
    /**
     * No description
     *
     * @tags billing
     * @name GetBillingProfile
     * @request GET:/billing-profile
     * @secure
     */
    getBillingProfile: (params = {}) =>
      this.http.request({
        path: `/billing-profile`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags billing
     * @name SetBillingProfile
     * @summary Replaces the org's GST setting and billing address. Invoices already submitted keep their GST.
     * @request PUT:/billing-profile
     * @secure
     */
    setBillingProfile: (data, params = {}) =>
      this.http.request({
        path: `/billing-profile`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
  };
  yards = {
    /**
     * No description
     *
     * @tags yards
     * @name GetBlockMap
     * @summary A block with every container in it.
     * @request GET:/blocks/{id}
     * @secure
     */
    getBlockMap: (id, params = {}) =>
      this.http.request({
        path: `/blocks/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags yards
     * @name UpdateBlock
     * @summary Replaces a block's settings, provided that every container in it still fits.
     * @request PUT:/blocks/{id}
     * @secure
     */
    updateBlock: (id, data, params = {}) =>
      this.http.request({
        path: `/blocks/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags yards
     * @name RemoveBlock
     * @summary Removes an empty block.
     * @request DELETE:/blocks/{id}
     * @secure
     */
    removeBlock: (id, params = {}) =>
      this.http.request({
        path: `/blocks/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags yards
     * @name SearchYards
     * @request GET:/yard-directory
     * @secure
     */
    searchYards: (query, params = {}) =>
      this.http.request({
        path: `/yard-directory`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags yards
     * @name ListYards
     * @summary The caller's org's yards.
     * @request GET:/yards
     * @secure
     */
    listYards: (query, params = {}) =>
      this.http.request({
        path: `/yards`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags yards
     * @name CreateYard
     * @request POST:/yards
     * @secure
     */
    createYard: (data, params = {}) =>
      this.http.request({
        path: `/yards`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags yards
     * @name GetYard
     * @request GET:/yards/{id}
     * @secure
     */
    getYard: (id, params = {}) =>
      this.http.request({
        path: `/yards/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags yards
     * @name UpdateYard
     * @summary Replaces a yard's settings. Appointments already booked stand.
     * @request PUT:/yards/{id}
     * @secure
     */
    updateYard: (id, data, params = {}) =>
      this.http.request({
        path: `/yards/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags yards
     * @name CreateBlock
     * @request POST:/yards/{id}/blocks
     * @secure
     */
    createBlock: (id, data, params = {}) =>
      this.http.request({
        path: `/yards/${id}/blocks`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags yards
     * @name GetYardInsights
     * @request GET:/yards/{id}/insights
     * @secure
     */
    getYardInsights: (id, params = {}) =>
      this.http.request({
        path: `/yards/${id}/insights`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  cities = {
    /**
     * No description
     *
     * @tags cities
     * @name SearchCities
     * @summary Finds places by name, ports and large cities first.
     * @request GET:/cities
     * @secure
     */
    searchCities: (query, params = {}) =>
      this.http.request({
        path: `/cities`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
  };
  brokers = {
    /**
     * No description
     *
     * @tags brokers
     * @name ListClients
     * @request GET:/clients
     * @secure
     */
    listClients: (query, params = {}) =>
      this.http.request({
        path: `/clients`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags brokers
     * @name CreateClient
     * @request POST:/clients
     * @secure
     */
    createClient: (data, params = {}) =>
      this.http.request({
        path: `/clients`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags brokers
     * @name UpdateClient
     * @request PUT:/clients/{id}
     * @secure
     */
    updateClient: (id, data, params = {}) =>
      this.http.request({
        path: `/clients/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags brokers
     * @name RemoveClient
     * @summary Removes a client who has no trucks attached. Past commissions keep the record.
     * @request DELETE:/clients/{id}
     * @secure
     */
    removeClient: (id, params = {}) =>
      this.http.request({
        path: `/clients/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags brokers
     * @name ListCommissions
     * @summary The broker's commissions on trips that are not cancelled, newest first.
     * @request GET:/commissions
     * @secure
     */
    listCommissions: (query, params = {}) =>
      this.http.request({
        path: `/commissions`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags brokers
     * @name MarkCommissionReceived
     * @summary Records that the client has paid the commission on a closed trip.
     * @request POST:/trips/{id}/commission-receipt
     * @secure
     */
    markCommissionReceived: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/commission-receipt`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  containers = {
    /**
     * No description
     *
     * @tags containers
     * @name GetContainer
     * @request GET:/containers/{id}
     * @secure
     */
    getContainer: (id, params = {}) =>
      this.http.request({
        path: `/containers/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name UpdateContainer
     * @summary Corrects a container's details, provided that it still fits where it stands.
     * @request PUT:/containers/{id}
     * @secure
     */
    updateContainer: (id, data, params = {}) =>
      this.http.request({
        path: `/containers/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name ListContainerEvents
     * @summary The visit's history, newest first.
     * @request GET:/containers/{id}/events
     * @secure
     */
    listContainerEvents: (id, params = {}) =>
      this.http.request({
        path: `/containers/${id}/events`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name SetExamination
     * @request PUT:/containers/{id}/examination
     * @secure
     */
    setExamination: (id, data, params = {}) =>
      this.http.request({
        path: `/containers/${id}/examination`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name TakeOutContainer
     * @summary Records a container's departure without a gate appointment.
     * @request POST:/containers/{id}/gate-out
     * @secure
     */
    takeOutContainer: (id, params = {}) =>
      this.http.request({
        path: `/containers/${id}/gate-out`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name SetHold
     * @summary Keeps a container from leaving.
     * @request PUT:/containers/{id}/hold
     * @secure
     */
    setHold: (id, data, params = {}) =>
      this.http.request({
        path: `/containers/${id}/hold`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name ReleaseHold
     * @request DELETE:/containers/{id}/hold
     * @secure
     */
    releaseHold: (id, params = {}) =>
      this.http.request({
        path: `/containers/${id}/hold`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name PlanRetrieval
     * @summary The moves that uncover a container, in order. It is empty when nothing stands on it.
     * @request GET:/containers/{id}/retrieval-moves
     * @secure
     */
    planRetrieval: (id, params = {}) =>
      this.http.request({
        path: `/containers/${id}/retrieval-moves`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name PlaceContainer
     * @summary Places a container, or moves it from its slot.
     * @request PUT:/containers/{id}/slot
     * @secure
     */
    placeContainer: (id, data, params = {}) =>
      this.http.request({
        path: `/containers/${id}/slot`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name SuggestSlots
     * @summary `lowest_tier` first, then `min_rehandles` where the yard's replay shows a gain and its slot differs. With no free slot for the container's size, the answer is 409 `yard_full`.
     * @request GET:/containers/{id}/slot-suggestions
     * @secure
     */
    suggestSlots: (id, params = {}) =>
      this.http.request({
        path: `/containers/${id}/slot-suggestions`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name ExportContainers
     * @summary The same list as CSV, in the columns that the stock import reads. Times are India's.
     * @request GET:/yards/{id}/container-export
     * @secure
     */
    exportContainers: (id, query, params = {}) =>
      this.http.request({
        path: `/yards/${id}/container-export`,
        method: "GET",
        query: query,
        secure: true,
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name ListContainers
     * @summary The containers in a yard, newest first.
     * @request GET:/yards/{id}/containers
     * @secure
     */
    listContainers: (id, query, params = {}) =>
      this.http.request({
        path: `/yards/${id}/containers`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags containers
     * @name CreateContainer
     * @summary Records a container's arrival without a gate appointment.
     * @request POST:/yards/{id}/containers
     * @secure
     */
    createContainer: (id, data, params = {}) =>
      this.http.request({
        path: `/yards/${id}/containers`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
  };
  contracts = {
    /**
     * No description
     *
     * @tags contracts
     * @name ListContracts
     * @summary The contracts of the caller's org, newest first.
     * @request GET:/contracts
     * @secure
     */
    listContracts: (query, params = {}) =>
      this.http.request({
        path: `/contracts`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags contracts
     * @name ProposeContract
     * @summary Proposes a contract, which the other org accepts or declines.
     * @request POST:/contracts
     * @secure
     */
    proposeContract: (data, params = {}) =>
      this.http.request({
        path: `/contracts`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags contracts
     * @name GetContract
     * @request GET:/contracts/{id}
     * @secure
     */
    getContract: (id, params = {}) =>
      this.http.request({
        path: `/contracts/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags contracts
     * @name AcceptContract
     * @request POST:/contracts/{id}/accept
     * @secure
     */
    acceptContract: (id, params = {}) =>
      this.http.request({
        path: `/contracts/${id}/accept`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags contracts
     * @name DeclineContract
     * @request POST:/contracts/{id}/decline
     * @secure
     */
    declineContract: (id, params = {}) =>
      this.http.request({
        path: `/contracts/${id}/decline`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags contracts
     * @name EndContract
     * @summary Ends an active contract, or withdraws the caller's proposal. Trips already booked keep their rate.
     * @request POST:/contracts/{id}/end
     * @secure
     */
    endContract: (id, params = {}) =>
      this.http.request({
        path: `/contracts/${id}/end`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  drivers = {
    /**
     * No description
     *
     * @tags drivers
     * @name ListDrivers
     * @request GET:/drivers
     * @secure
     */
    listDrivers: (query, params = {}) =>
      this.http.request({
        path: `/drivers`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags drivers
     * @name CreateDriver
     * @summary Adds a driver and invites the holder of the mobile number.
     * @request POST:/drivers
     * @secure
     */
    createDriver: (data, params = {}) =>
      this.http.request({
        path: `/drivers`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags drivers
     * @name UpdateDriver
     * @summary Updates a driver, and renews the invitation of one who has not accepted it.
     * @request PUT:/drivers/{id}
     * @secure
     */
    updateDriver: (id, data, params = {}) =>
      this.http.request({
        path: `/drivers/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags drivers
     * @name RemoveDriver
     * @summary Removes a driver from the fleet. Past trips keep the record.
     * @request DELETE:/drivers/{id}
     * @secure
     */
    removeDriver: (id, params = {}) =>
      this.http.request({
        path: `/drivers/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags drivers
     * @name EnrolDriverFace
     * @request PUT:/drivers/{id}/face
     * @secure
     */
    enrolDriverFace: (id, data, params = {}) =>
      this.http.request({
        path: `/drivers/${id}/face`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags drivers
     * @name RemoveDriverFace
     * @request DELETE:/drivers/{id}/face
     * @secure
     */
    removeDriverFace: (id, params = {}) =>
      this.http.request({
        path: `/drivers/${id}/face`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags drivers
     * @name GetOwnFace
     * @summary The photo that the caller or one of the caller's fleets enrolled last.
     * @request GET:/me/face
     * @secure
     */
    getOwnFace: (params = {}) =>
      this.http.request({
        path: `/me/face`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags drivers
     * @name EnrolOwnFace
     * @summary Enrols the caller's face with every fleet that the caller drives for.
     * @request PUT:/me/face
     * @secure
     */
    enrolOwnFace: (data, params = {}) =>
      this.http.request({
        path: `/me/face`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags drivers
     * @name RemoveOwnFace
     * @request DELETE:/me/face
     * @secure
     */
    removeOwnFace: (params = {}) =>
      this.http.request({
        path: `/me/face`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  fleets = {
    /**
     * No description
     *
     * @tags fleets
     * @name ListFleetPosts
     * @summary The trailers on offer, newest first.
     * @request GET:/fleets
     * @secure
     */
    listFleetPosts: (query, params = {}) =>
      this.http.request({
        path: `/fleets`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags fleets
     * @name CreateFleetPost
     * @summary Offers a trailer, and alerts the shippers whose loads match it. A vehicle has one available post at a time.
     * @request POST:/fleets
     * @secure
     */
    createFleetPost: (data, params = {}) =>
      this.http.request({
        path: `/fleets`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags fleets
     * @name GetFleetPost
     * @request GET:/fleets/{id}
     * @secure
     */
    getFleetPost: (id, params = {}) =>
      this.http.request({
        path: `/fleets/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags fleets
     * @name WithdrawFleetPost
     * @request POST:/fleets/{id}/withdraw
     * @secure
     */
    withdrawFleetPost: (id, params = {}) =>
      this.http.request({
        path: `/fleets/${id}/withdraw`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags fleets
     * @name ListOwnFleetPosts
     * @summary The posts of the caller's org that are not withdrawn, newest first.
     * @request GET:/me/fleets
     * @secure
     */
    listOwnFleetPosts: (query, params = {}) =>
      this.http.request({
        path: `/me/fleets`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
  };
  matches = {
    /**
     * No description
     *
     * @tags matches
     * @name ListMatchingLoads
     * @summary The ten best loads for one of the caller's fleet posts.
     * @request GET:/fleets/{id}/matches
     * @secure
     */
    listMatchingLoads: (id, params = {}) =>
      this.http.request({
        path: `/fleets/${id}/matches`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags matches
     * @name GetLaneRate
     * @request GET:/lane-rate
     * @secure
     */
    getLaneRate: (query, params = {}) =>
      this.http.request({
        path: `/lane-rate`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags matches
     * @name InviteFleet
     * @summary Invites the org of a fleet post to bid on or book the caller's load. An org is told once for each load.
     * @request POST:/loads/{id}/invitations
     * @secure
     */
    inviteFleet: (id, data, params = {}) =>
      this.http.request({
        path: `/loads/${id}/invitations`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags matches
     * @name ListMatchingFleets
     * @summary The ten best trailers for a load. For its poster only, since the scores reveal bids.
     * @request GET:/loads/{id}/matches
     * @secure
     */
    listMatchingFleets: (id, params = {}) =>
      this.http.request({
        path: `/loads/${id}/matches`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags matches
     * @name ListReuseOptions
     * @summary For the caller's import, the exports that could take its empty container; for an export, the imports that could supply one. They have the same line, size and type, within 100 km and before the empty is due back.
     * @request GET:/loads/{id}/reuse-options
     * @secure
     */
    listReuseOptions: (id, params = {}) =>
      this.http.request({
        path: `/loads/${id}/reuse-options`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags matches
     * @name ListOwnMatches
     * @summary The loads near the caller's five newest fleet posts, each once with its best score.
     * @request GET:/me/matches
     * @secure
     */
    listOwnMatches: (params = {}) =>
      this.http.request({
        path: `/me/matches`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags matches
     * @name ListSavedLanes
     * @request GET:/saved-lanes
     * @secure
     */
    listSavedLanes: (params = {}) =>
      this.http.request({
        path: `/saved-lanes`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags matches
     * @name SaveLane
     * @summary Saves a lane, up to 20, and returns all of the caller's.
     * @request POST:/saved-lanes
     * @secure
     */
    saveLane: (data, params = {}) =>
      this.http.request({
        path: `/saved-lanes`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags matches
     * @name RemoveSavedLane
     * @request DELETE:/saved-lanes/{id}
     * @secure
     */
    removeSavedLane: (id, params = {}) =>
      this.http.request({
        path: `/saved-lanes/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags matches
     * @name ListReturnLoads
     * @summary For a trip under way, up to ten loads that start within 150 km of its destination in the three days from its arrival and fit its truck, by empty kilometres saved.
     * @request GET:/trips/{id}/return-loads
     * @secure
     */
    listReturnLoads: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/return-loads`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  system = {
    /**
     * No description
     *
     * @tags system
     * @name CheckHealth
     * @summary Answers while the process is up.
     * @request GET:/health
     * @secure
     */
    checkHealth: (params = {}) =>
      this.http.request({
        path: `/health`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags system
     * @name CheckReadiness
     * @summary Answers while the database does.
     * @request GET:/ready
     * @secure
     */
    checkReadiness: (params = {}) =>
      this.http.request({
        path: `/ready`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags system
     * @name OpenSocket
     * @summary Opens a WebSocket that receives `{ type, data }` events for the caller and the caller's org.
     * @request GET:/ws
     * @secure
     */
    openSocket: (params = {}) =>
      this.http.request({
        path: `/ws`,
        method: "GET",
        secure: true,
        ...params,
      }),
  };
  home = {
    /**
     * No description
     *
     * @tags home
     * @name GetHome
     * @request GET:/home
     * @secure
     */
    getHome: (params = {}) =>
      this.http.request({
        path: `/home`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  invitations = {
    /**
     * No description
     *
     * @tags invitations
     * @name ListInvitations
     * @summary The open invitations to the caller's number.
     * @request GET:/invitations
     * @secure
     */
    listInvitations: (query, params = {}) =>
      this.http.request({
        path: `/invitations`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invitations
     * @name InviteStaff
     * @summary Invites a mobile number to join the caller's org.
     * @request POST:/invitations
     * @secure
     */
    inviteStaff: (data, params = {}) =>
      this.http.request({
        path: `/invitations`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invitations
     * @name AcceptInvitation
     * @summary Joins the org or starts driving for it, and returns the caller with the new roles.
     * @request POST:/invitations/{id}/accept
     * @secure
     */
    acceptInvitation: (id, params = {}) =>
      this.http.request({
        path: `/invitations/${id}/accept`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags invitations
     * @name DeclineInvitation
     * @request POST:/invitations/{id}/decline
     * @secure
     */
    declineInvitation: (id, params = {}) =>
      this.http.request({
        path: `/invitations/${id}/decline`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  payments = {
    /**
     * No description
     *
     * @tags payments
     * @name PayInvoice
     * @summary Pays an approved invoice's balance, or part of it. A failure leaves the invoice `approved`.
     * @request POST:/invoices/{id}/payments
     * @secure
     */
    payInvoice: (id, data, params = {}) =>
      this.http.request({
        path: `/invoices/${id}/payments`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name ListPayments
     * @summary The payments that the caller's org has made or received, newest first.
     * @request GET:/payments
     * @secure
     */
    listPayments: (query, params = {}) =>
      this.http.request({
        path: `/payments`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name GetPayment
     * @request GET:/payments/{id}
     * @secure
     */
    getPayment: (id, params = {}) =>
      this.http.request({
        path: `/payments/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name CancelPayment
     * @summary The payer abandons a transfer that they have not made.
     * @request POST:/payments/{id}/cancel
     * @secure
     */
    cancelPayment: (id, params = {}) =>
      this.http.request({
        path: `/payments/${id}/cancel`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name ConfirmPayment
     * @summary The payee or an admin confirms that a reported transfer arrived.
     * @request POST:/payments/{id}/confirm
     * @secure
     */
    confirmPayment: (id, params = {}) =>
      this.http.request({
        path: `/payments/${id}/confirm`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name SubmitBankReference
     * @summary The payer reports the transfer with its bank reference, which must be unique on each trip.
     * @request POST:/payments/{id}/reference
     * @secure
     */
    submitBankReference: (id, data, params = {}) =>
      this.http.request({
        path: `/payments/${id}/reference`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name RejectPayment
     * @summary The payee or an admin reports that the transfer did not arrive.
     * @request POST:/payments/{id}/reject
     * @secure
     */
    rejectPayment: (id, params = {}) =>
      this.http.request({
        path: `/payments/${id}/reject`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name GetPayoutAccount
     * @request GET:/payout-account
     * @secure
     */
    getPayoutAccount: (params = {}) =>
      this.http.request({
        path: `/payout-account`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name SetPayoutAccount
     * @request PUT:/payout-account
     * @secure
     */
    setPayoutAccount: (data, params = {}) =>
      this.http.request({
        path: `/payout-account`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name RequestPayoutCode
     * @summary Sends the owner the code that a change of payout account needs.
     * @request POST:/payout-account/code
     * @secure
     */
    requestPayoutCode: (params = {}) =>
      this.http.request({
        path: `/payout-account/code`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name PayInvoices
     * @summary Pays the balances of several invoices with one transfer, and returns the first of its payments.
     * @request POST:/transfers
     * @secure
     */
    payInvoices: (data, params = {}) =>
      this.http.request({
        path: `/transfers`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name PayAdvance
     * @summary Pays the trip's advance, or part of it.
     * @request POST:/trips/{id}/payments
     * @secure
     */
    payAdvance: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/payments`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags payments
     * @name PayRefund
     * @summary Returns to the shipper what it paid on a cancelled trip, or paid beyond the invoice; or part of that.
     * @request POST:/trips/{id}/refunds
     * @secure
     */
    payRefund: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/refunds`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
  };
  imports = {
    /**
     * No description
     *
     * @tags imports
     * @name ImportLoads
     * @summary Posts loads from a CSV or XLSX file. A row that an earlier import posted is skipped.
     * @request POST:/load-imports
     * @secure
     */
    importLoads: (data, query, params = {}) =>
      this.http.request({
        path: `/load-imports`,
        method: "POST",
        query: query,
        body: data,
        secure: true,
        type: "multipart/form-data",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags imports
     * @name ImportVehicles
     * @summary Adds vehicles from a CSV or XLSX file. A plate that the fleet already has is skipped.
     * @request POST:/vehicle-imports
     * @secure
     */
    importVehicles: (data, query, params = {}) =>
      this.http.request({
        path: `/vehicle-imports`,
        method: "POST",
        query: query,
        body: data,
        secure: true,
        type: "multipart/form-data",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags imports
     * @name ImportStock
     * @summary Adds a yard's opening stock, and any past visits, from a CSV or XLSX file. A container that is in the yard, or a visit with the same gate-in time, is skipped.
     * @request POST:/yards/{id}/stock-imports
     * @secure
     */
    importStock: (id, data, query, params = {}) =>
      this.http.request({
        path: `/yards/${id}/stock-imports`,
        method: "POST",
        query: query,
        body: data,
        secure: true,
        type: "multipart/form-data",
        format: "json",
        ...params,
      }),
  };
  loads = {
    /**
     * No description
     *
     * @tags loads
     * @name ListLoads
     * @summary The marketplace: loads with containers on offer, newest first.
     * @request GET:/loads
     * @secure
     */
    listLoads: (query, params = {}) =>
      this.http.request({
        path: `/loads`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags loads
     * @name CreateLoad
     * @summary Posts a load. With `contractId` it is booked at once at the contract's rate, and is never listed.
     * @request POST:/loads
     * @secure
     */
    createLoad: (data, params = {}) =>
      this.http.request({
        path: `/loads`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags loads
     * @name GetLoad
     * @request GET:/loads/{id}
     * @secure
     */
    getLoad: (id, params = {}) =>
      this.http.request({
        path: `/loads/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags loads
     * @name UpdateLoad
     * @summary Replaces a listed load's terms. A change to anything but the price withdraws its bids.
     * @request PUT:/loads/{id}
     * @secure
     */
    updateLoad: (id, data, params = {}) =>
      this.http.request({
        path: `/loads/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags loads
     * @name CancelLoad
     * @summary Takes the unbooked containers off the market. Trips already booked continue.
     * @request POST:/loads/{id}/cancel
     * @secure
     */
    cancelLoad: (id, params = {}) =>
      this.http.request({
        path: `/loads/${id}/cancel`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags loads
     * @name ListPostedLoads
     * @summary The loads that the caller's org has posted, newest first.
     * @request GET:/me/loads
     * @secure
     */
    listPostedLoads: (query, params = {}) =>
      this.http.request({
        path: `/me/loads`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
  };
  users = {
    /**
     * No description
     *
     * @tags users
     * @name GetCurrentUser
     * @request GET:/me
     * @secure
     */
    getCurrentUser: (params = {}) =>
      this.http.request({
        path: `/me`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name UpdateCurrentUser
     * @summary Changes the fields that are given.
     * @request PATCH:/me
     * @secure
     */
    updateCurrentUser: (data, params = {}) =>
      this.http.request({
        path: `/me`,
        method: "PATCH",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name PreviewDeletion
     * @summary What deleting the caller's account would leave behind.
     * @request GET:/me/deletion
     * @secure
     */
    previewDeletion: (params = {}) =>
      this.http.request({
        path: `/me/deletion`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name RequestDeletion
     * @summary Hides the account, takes its roles away, stops its messages and signs out its other devices.
     * @request POST:/me/deletion
     * @secure
     */
    requestDeletion: (data, params = {}) =>
      this.http.request({
        path: `/me/deletion`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name RestoreAccount
     * @summary Restores the account. Offers that were withdrawn stay so.
     * @request DELETE:/me/deletion
     * @secure
     */
    restoreAccount: (params = {}) =>
      this.http.request({
        path: `/me/deletion`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name ConfirmEmail
     * @summary Sets the caller's email address, given the code sent to it.
     * @request PUT:/me/email
     * @secure
     */
    confirmEmail: (data, params = {}) =>
      this.http.request({
        path: `/me/email`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name RequestEmailCode
     * @summary Sends a confirmation code to an email address.
     * @request POST:/me/email/code
     * @secure
     */
    requestEmailCode: (data, params = {}) =>
      this.http.request({
        path: `/me/email/code`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name ExportData
     * @summary The caller's own records as one JSON file, with the org's if the caller is its owner.
     * @request GET:/me/export
     * @secure
     */
    exportData: (params = {}) =>
      this.http.request({
        path: `/me/export`,
        method: "GET",
        secure: true,
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name ChangePhone
     * @summary Moves the account and its driver records to a new number, signs out the other devices, and tells the old number.
     * @request PUT:/me/phone
     * @secure
     */
    changePhone: (data, params = {}) =>
      this.http.request({
        path: `/me/phone`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name RequestPhoneCode
     * @summary Sends a code to the number that the caller wants to move to.
     * @request POST:/me/phone/code
     * @secure
     */
    requestPhoneCode: (data, params = {}) =>
      this.http.request({
        path: `/me/phone/code`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name ListSessions
     * @summary The caller's sessions, newest first.
     * @request GET:/me/sessions
     * @secure
     */
    listSessions: (query, params = {}) =>
      this.http.request({
        path: `/me/sessions`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags users
     * @name EndSession
     * @request DELETE:/me/sessions/{id}
     * @secure
     */
    endSession: (id, params = {}) =>
      this.http.request({
        path: `/me/sessions/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  orgs = {
    /**
     * No description
     *
     * @tags orgs
     * @name UpdateOrg
     * @summary Replaces the org's name, tax ID and documents, and sends it for verification. A verified org stays so unless its name or tax ID changes.
     * @request PUT:/me/org
     * @secure
     */
    updateOrg: (data, params = {}) =>
      this.http.request({
        path: `/me/org`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags orgs
     * @name CreateOrg
     * @summary Creates an org with the caller as its owner.
     * @request POST:/orgs
     * @secure
     */
    createOrg: (data, params = {}) =>
      this.http.request({
        path: `/orgs`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags orgs
     * @name GetTeam
     * @request GET:/team
     * @secure
     */
    getTeam: (params = {}) =>
      this.http.request({
        path: `/team`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags orgs
     * @name CancelInvitation
     * @request DELETE:/team/invitations/{id}
     * @secure
     */
    cancelInvitation: (id, params = {}) =>
      this.http.request({
        path: `/team/invitations/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags orgs
     * @name SetMemberRoles
     * @request PUT:/team/members/{id}
     * @secure
     */
    setMemberRoles: (id, data, params = {}) =>
      this.http.request({
        path: `/team/members/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags orgs
     * @name RemoveMember
     * @request DELETE:/team/members/{id}
     * @secure
     */
    removeMember: (id, params = {}) =>
      this.http.request({
        path: `/team/members/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  notifications = {
    /**
     * No description
     *
     * @tags notifications
     * @name ListNotifications
     * @summary The caller's alerts, newest first.
     * @request GET:/notifications
     * @secure
     */
    listNotifications: (query, params = {}) =>
      this.http.request({
        path: `/notifications`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags notifications
     * @name MarkRead
     * @request POST:/notifications/read
     * @secure
     */
    markRead: (data, params = {}) =>
      this.http.request({
        path: `/notifications/read`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags notifications
     * @name CountUnread
     * @request GET:/notifications/unread-count
     * @secure
     */
    countUnread: (params = {}) =>
      this.http.request({
        path: `/notifications/unread-count`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  shareLinks = {
    /**
     * No description
     *
     * @tags shareLinks
     * @name OpenSharedTrip
     * @summary The consignee's page: status, ETA and last town, with no prices, names or phone numbers.
     * @request GET:/share/{token}
     * @secure
     */
    openSharedTrip: (token, params = {}) =>
      this.http.request({
        path: `/share/${token}`,
        method: "GET",
        secure: true,
        ...params,
      }),
    /**
     * No description
     *
     * @tags shareLinks
     * @name GetShareLink
     * @request GET:/trips/{id}/share-link
     * @secure
     */
    getShareLink: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/share-link`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags shareLinks
     * @name CreateShareLink
     * @summary Shares the trip for 7 days from now. A link that is still valid keeps its URL.
     * @request POST:/trips/{id}/share-link
     * @secure
     */
    createShareLink: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/share-link`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags shareLinks
     * @name RevokeShareLink
     * @request DELETE:/trips/{id}/share-link
     * @secure
     */
    revokeShareLink: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/share-link`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  shipments = {
    /**
     * No description
     *
     * @tags shipments
     * @name ListTrackSubscriptions
     * @summary The caller's watch list in one page, most urgent first: by the last free day once a container has landed, and by the ETA until then. A returned container stays at the end for a week.
     * @request GET:/track/subscriptions
     * @secure
     */
    listTrackSubscriptions: (params = {}) =>
      this.http.request({
        path: `/track/subscriptions`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags shipments
     * @name CreateTrackSubscription
     * @summary Subscribes to the container's present shipment, or changes the free days of that subscription. Repeating it changes nothing. For a bill of lading it returns the first container's subscription.
     * @request POST:/track/subscriptions
     * @secure
     */
    createTrackSubscription: (data, params = {}) =>
      this.http.request({
        path: `/track/subscriptions`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags shipments
     * @name DeleteTrackSubscription
     * @request DELETE:/track/subscriptions/{id}
     * @secure
     */
    deleteTrackSubscription: (id, params = {}) =>
      this.http.request({
        path: `/track/subscriptions/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags shipments
     * @name GetTracking
     * @summary Tracks a container, or all the containers of a bill of lading. A slow feed is given 4 seconds; after that, and when it refuses, the stored events are returned with `feedStatus` `unavailable`.
     * @request GET:/track/{containerNo}
     * @secure
     */
    getTracking: (containerNo, query, params = {}) =>
      this.http.request({
        path: `/track/${containerNo}`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
  };
  trips = {
    /**
     * No description
     *
     * @tags trips
     * @name ListTrips
     * @summary The caller's trips, newest first.
     * @request GET:/trips
     * @secure
     */
    listTrips: (query, params = {}) =>
      this.http.request({
        path: `/trips`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name GetTrip
     * @request GET:/trips/{id}
     * @secure
     */
    getTrip: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name CancelTrip
     * @summary Cancels a trip: either party before `loaded`, and only an admin from then until delivery.
     * @request POST:/trips/{id}/cancel
     * @secure
     */
    cancelTrip: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/cancel`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name UpdateTripDocuments
     * @summary Replaces the trip's container, seal, lorry receipt and e-way bill numbers. Either party or the driver may.
     * @request PUT:/trips/{id}/documents
     * @secure
     */
    updateTripDocuments: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/documents`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name RecordStep
     * @summary Moves a trip one step forward. A step that it has already reached succeeds and changes nothing.
     * @request POST:/trips/{id}/events
     * @secure
     */
    recordStep: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/events`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name RecordExpense
     * @request POST:/trips/{id}/expenses
     * @secure
     */
    recordExpense: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/expenses`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name AssignLeg
     * @summary Assigns or replaces the vehicle and driver of a road leg. One that is on another trip is allowed.
     * @request PUT:/trips/{id}/legs/{seq}/assignment
     * @secure
     */
    assignLeg: (id, seq, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/legs/${seq}/assignment`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name RecordLegStep
     * @summary Starts the current leg, or completes it with a hand-over to the next.
     * @request POST:/trips/{id}/legs/{seq}/events
     * @secure
     */
    recordLegStep: (id, seq, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/legs/${seq}/events`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name SetLegReference
     * @summary Sets or clears the reference of a rail or sea leg.
     * @request PUT:/trips/{id}/legs/{seq}/reference
     * @secure
     */
    setLegReference: (id, seq, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/legs/${seq}/reference`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name ConfirmLoading
     * @summary The shipper confirms that the container is loaded, which makes the advance due.
     * @request POST:/trips/{id}/loading-confirmation
     * @secure
     */
    confirmLoading: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/loading-confirmation`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name CreatePod
     * @summary Stores a POD, from the driver or the provider's office. Sending the same one again returns the first.
     * @request POST:/trips/{id}/pod
     * @secure
     */
    createPod: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/pod`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name ReinstateTrip
     * @summary Returns a cancelled trip to the furthest step recorded on it, short of delivery. Its container must not have been booked again.
     * @request POST:/trips/{id}/reinstate
     * @secure
     */
    reinstateTrip: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/reinstate`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags trips
     * @name RecordReport
     * @summary Logs an arrival at the destination or a delay. The status does not change.
     * @request POST:/trips/{id}/reports
     * @secure
     */
    recordReport: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/reports`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
  };
  positions = {
    /**
     * No description
     *
     * @tags positions
     * @name ReportLocationPermission
     * @summary The driver's phone reports whether it may share its location. If not, the trip shows "Not tracking".
     * @request PUT:/trips/{id}/location-permission
     * @secure
     */
    reportLocationPermission: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/location-permission`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags positions
     * @name GetTrail
     * @summary The way that the truck has come.
     * @request GET:/trips/{id}/positions
     * @secure
     */
    getTrail: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/positions`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags positions
     * @name RecordPositions
     * @summary Stores a driver's positions. A bad point is discarded without failing the batch.
     * @request POST:/trips/{id}/positions
     * @secure
     */
    recordPositions: (id, data, params = {}) =>
      this.http.request({
        path: `/trips/${id}/positions`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
  };
  papers = {
    /**
     * No description
     *
     * @tags papers
     * @name DownloadPaper
     * @summary One of the trip's papers as a PDF. A driver gets the two that show no prices.
     * @request GET:/trips/{id}/papers/{paper}
     * @secure
     */
    downloadPaper: (id, paper, params = {}) =>
      this.http.request({
        path: `/trips/${id}/papers/${paper}`,
        method: "GET",
        secure: true,
        ...params,
      }),
  };
  wallet = {
    /**
     * No description
     *
     * @tags wallet
     * @name SendDueReminder
     * @summary Reminds the other party of what it owes on the trip, at most once a day.
     * @request POST:/trips/{id}/payment-reminders
     * @secure
     */
    sendDueReminder: (id, params = {}) =>
      this.http.request({
        path: `/trips/${id}/payment-reminders`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags wallet
     * @name GetWallet
     * @summary What the caller's org has to receive and to pay.
     * @request GET:/wallet
     * @secure
     */
    getWallet: (params = {}) =>
      this.http.request({
        path: `/wallet`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags wallet
     * @name ListDues
     * @summary The trips on which money is due, earliest booked first.
     * @request GET:/wallet/dues
     * @secure
     */
    listDues: (query, params = {}) =>
      this.http.request({
        path: `/wallet/dues`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags wallet
     * @name GetWalletInsights
     * @request GET:/wallet/insights
     * @secure
     */
    getWalletInsights: (params = {}) =>
      this.http.request({
        path: `/wallet/insights`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags wallet
     * @name DownloadStatement
     * @summary The period's approved invoices and settled payments as CSV, with a running balance that is positive when the caller's org is owed money.
     * @request GET:/wallet/statement
     * @secure
     */
    downloadStatement: (query, params = {}) =>
      this.http.request({
        path: `/wallet/statement`,
        method: "GET",
        query: query,
        secure: true,
        ...params,
      }),
  };
  uploads = {
    /**
     * No description
     *
     * @tags uploads
     * @name CreateUpload
     * @summary Stores a JPEG, PNG, WebP or PDF of at most 10 MiB and 40 megapixels. Images lose their metadata. Sending the same content again returns the same URL.
     * @request POST:/uploads
     * @secure
     */
    createUpload: (data, params = {}) =>
      this.http.request({
        path: `/uploads`,
        method: "POST",
        body: data,
        secure: true,
        type: "multipart/form-data",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags uploads
     * @name DownloadUpload
     * @request GET:/uploads/{id}
     * @secure
     */
    downloadUpload: (id, params = {}) =>
      this.http.request({
        path: `/uploads/${id}`,
        method: "GET",
        secure: true,
        ...params,
      }),
  };
  vehicles = {
    /**
     * No description
     *
     * @tags vehicles
     * @name ListVehicles
     * @request GET:/vehicles
     * @secure
     */
    listVehicles: (query, params = {}) =>
      this.http.request({
        path: `/vehicles`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags vehicles
     * @name CreateVehicle
     * @request POST:/vehicles
     * @secure
     */
    createVehicle: (data, params = {}) =>
      this.http.request({
        path: `/vehicles`,
        method: "POST",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags vehicles
     * @name UpdateVehicle
     * @summary Updates a vehicle. While it is on a bid or an active trip, only its driver can change.
     * @request PUT:/vehicles/{id}
     * @secure
     */
    updateVehicle: (id, data, params = {}) =>
      this.http.request({
        path: `/vehicles/${id}`,
        method: "PUT",
        body: data,
        secure: true,
        type: "application/json",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags vehicles
     * @name RemoveVehicle
     * @summary Removes a vehicle from the fleet. Past trips keep the record.
     * @request DELETE:/vehicles/{id}
     * @secure
     */
    removeVehicle: (id, params = {}) =>
      this.http.request({
        path: `/vehicles/${id}`,
        method: "DELETE",
        secure: true,
        format: "json",
        ...params,
      }),
  };
}
