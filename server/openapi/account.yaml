paths:
  /auth/link:
    post:
      operationId: requestSignInLink
      summary: Mail a sign-in link and code
      description: The response is the same for known and unknown addresses. An address gets 5 mails an hour.
      tags: [account]
      x-access: guest
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInLinkInput' }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifySignInToken
      summary: Exchange the token of a sign-in link for a session
      description: Answers 410 if the token is unknown, used or older than 15 minutes.
      tags: [account]
      x-access: guest
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInTokenInput' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/code:
    post:
      operationId: verifySignInCode
      summary: Exchange the code of a sign-in mail for a session
      description: Answers 422 for a wrong code, and 410 once the code is used, expired or has had 5 attempts.
      tags: [account]
      x-access: guest
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeInput' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out
      tags: [account]
      x-access: signedIn
      responses:
        '204': { description: The session token no longer works. }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the caller's account
      tags: [account]
      x-access: signedIn
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      summary: Change the caller's name or weight unit
      tags: [account]
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The changed account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCurrentUser
      summary: Delete the caller's account and data
      tags: [account]
      x-access: signedIn
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /me/avatar:
    put:
      operationId: setAvatar
      summary: Choose one of the caller's photos as the avatar, or remove the avatar
      tags: [account]
      x-access: signedIn
      x-owner: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvatarInput' }
      responses:
        '200':
          description: The changed account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    EmailAddress: { type: string, minLength: 3, maxLength: 254 }
    DisplayName: { type: string, minLength: 2, maxLength: 30 }
    WeightUnit:
      type: string
      enum: [decimalPounds, poundsOunces]
    Angler:
      type: object
      description: What other people see of a user.
      required: [id, displayName, avatarUrl]
      properties:
        id: { type: string, format: uuid }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        avatarUrl: { type: string, nullable: true, description: Relative to the API's base URL. }
    User:
      type: object
      required: [id, email, displayName, avatarUrl, weightUnit, isPro, proUntil, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { $ref: '#/components/schemas/EmailAddress' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        avatarUrl: { type: string, nullable: true, description: Relative to the API's base URL. }
        weightUnit: { $ref: '#/components/schemas/WeightUnit' }
        isPro: { type: boolean }
        proUntil:
          type: string
          format: date-time
          nullable: true
          description: Null if the user never had Pro; in the past if Pro has lapsed.
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      description: An omitted field keeps its value.
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        weightUnit: { $ref: '#/components/schemas/WeightUnit' }
    AvatarInput:
      type: object
      required: [mediaId]
      properties:
        mediaId: { type: string, format: uuid, nullable: true }
    Session:
      type: object
      required: [token, user, isNewUser]
      properties:
        token: { type: string, description: Expires after 90 days without use. }
        user: { $ref: '#/components/schemas/User' }
        isNewUser: { type: boolean, description: The sign-in created the account with a generated name. }
    SignInLinkInput:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    SignInTokenInput:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 100 }
    SignInCodeInput:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, pattern: '^[0-9]{8}$' }
