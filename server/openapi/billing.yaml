paths:
  /billing/receipts:
    post:
      operationId: submitReceipt
      summary: Verify a store receipt and apply it to the caller's account
      description: |
        Repeating a receipt changes nothing. The status is 409 when the subscription belongs to another account,
        and 422 when the receipt does not verify. A pending or ended subscription is accepted and grants no Pro.
      tags: [billing]
      x-access: signedIn
      x-owner: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Receipt' }
      responses:
        '200':
          description: The account with its new Pro status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
  /billing/app-store-notifications:
    post:
      operationId: receiveAppStoreNotification
      summary: Receive an App Store Server Notification, version 2
      description: Apple's signature is the authentication.
      tags: [billing]
      x-access: guest
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppStoreNotification' }
      responses:
        '204': { description: The notification was applied or needs no action. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Store:
      type: string
      enum: [appStore, googlePlay]
    Receipt:
      type: object
      required: [store, token]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        token:
          type: string
          minLength: 8
          maxLength: 20000
          description: Apple's signed transaction, or Google's purchase token.
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, maxLength: 100000 }
