paths:
  /feed:
    get:
      operationId: listFeedPosts
      summary: List the shared catches of followed anglers
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Problem' }
  /catches/{id}/reaction:
    put:
      operationId: setReaction
      summary: Set the caller's one reaction to a shared catch
      tags: [social]
      x-access: pro
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReactionInput' }
      responses:
        '204': { description: The reaction is stored. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteReaction
      summary: Remove the caller's reaction
      tags: [social]
      x-access: pro
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: The caller has no reaction. }
        default: { $ref: '#/components/responses/Problem' }
  /anglers:
    get:
      operationId: searchAnglers
      summary: Find anglers by the start of the words in their name
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 2, maxLength: 100 }
      responses:
        '200':
          description: Up to 30 anglers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnglerList' }
        default: { $ref: '#/components/responses/Problem' }
  /suggested-anglers:
    get:
      operationId: listSuggestedAnglers
      summary: List anglers who share catches at the waters of the caller's spots
      tags: [social]
      x-access: proOrLapsed
      responses:
        '200':
          description: Up to 10 anglers whom the caller does not follow.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnglerList' }
        default: { $ref: '#/components/responses/Problem' }
  /followed-anglers:
    get:
      operationId: listFollowedAnglers
      summary: List the anglers whom the caller follows
      tags: [social]
      x-access: proOrLapsed
      responses:
        '200':
          description: By name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnglerList' }
        default: { $ref: '#/components/responses/Problem' }
  /blocked-anglers:
    get:
      operationId: listBlockedAnglers
      summary: List the anglers whom the caller has blocked
      tags: [social]
      x-access: proOrLapsed
      responses:
        '200':
          description: By name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnglerList' }
        default: { $ref: '#/components/responses/Problem' }
  /anglers/{id}:
    get:
      operationId: getAnglerProfile
      summary: Get an angler's public page
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The angler.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnglerProfile' }
        default: { $ref: '#/components/responses/Problem' }
  /anglers/{id}/posts:
    get:
      operationId: listAnglerPosts
      summary: List an angler's shared catches
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Problem' }
  /anglers/{id}/follow:
    put:
      operationId: followAngler
      summary: Follow an angler
      description: A user can follow 2,000 anglers.
      tags: [social]
      x-access: pro
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: The caller follows the angler. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unfollowAngler
      summary: Stop following an angler
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: The caller does not follow the angler. }
        default: { $ref: '#/components/responses/Problem' }
  /anglers/{id}/block:
    put:
      operationId: blockAngler
      summary: Hide the caller and an angler from each other
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: The block is stored and follows between the two are removed. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unblockAngler
      summary: Remove the caller's block
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: The caller does not block the angler. }
        default: { $ref: '#/components/responses/Problem' }
  /reports:
    post:
      operationId: createReport
      summary: Report an angler or a shared catch to the operator
      description: A user can send 20 reports a day.
      tags: [social]
      x-access: proOrLapsed
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: The report is stored and its mail is queued. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ReactionKind:
      type: string
      enum: [like, fire, wow]
    ReactionInput:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/ReactionKind' }
    ReactionCounts:
      type: object
      required: [like, fire, wow]
      properties:
        like: { type: integer }
        fire: { type: integer }
        wow: { type: integer }
    Post:
      type: object
      description: A shared catch. It names the water and never a spot, notes or coordinates.
      required:
        [
          id,
          angler,
          waterId,
          waterName,
          species,
          weightLb,
          lengthIn,
          bait,
          photoUrl,
          caughtAt,
          reactionCounts,
          ownReaction,
        ]
      properties:
        id: { type: string, format: uuid, description: The id of the catch. }
        angler: { $ref: '#/components/schemas/Angler' }
        waterId: { type: string, nullable: true }
        waterName: { type: string, nullable: true }
        species: { type: string }
        weightLb: { type: number, format: double, nullable: true }
        lengthIn: { type: number, format: double, nullable: true }
        bait: { type: string, nullable: true }
        photoUrl: { type: string, nullable: true, description: Relative to the API's base URL. }
        caughtAt: { type: string, format: date-time }
        reactionCounts: { $ref: '#/components/schemas/ReactionCounts' }
        ownReaction:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/ReactionKind' }]
    PostPage:
      type: object
      required: [posts, nextCursor]
      properties:
        posts:
          type: array
          items: { $ref: '#/components/schemas/Post' }
        nextCursor: { type: string, nullable: true }
    ListedAngler:
      type: object
      required: [angler]
      properties:
        angler: { $ref: '#/components/schemas/Angler' }
        waterName: { type: string, description: 'In a suggestion, the water that the two have in common.' }
    AnglerList:
      type: object
      required: [anglers]
      properties:
        anglers:
          type: array
          items: { $ref: '#/components/schemas/ListedAngler' }
    AnglerProfile:
      type: object
      required: [angler, joinedAt, followerCount, postCount, heaviestPostLb]
      properties:
        angler: { $ref: '#/components/schemas/Angler' }
        joinedAt: { type: string, format: date-time }
        followerCount: { type: integer }
        postCount: { type: integer }
        heaviestPostLb: { type: number, format: double, nullable: true }
    ReportReason:
      type: string
      enum: [spam, offensive, harassment, other]
    ReportInput:
      type: object
      required: [anglerId, reason, details]
      properties:
        anglerId: { type: string, format: uuid }
        catchId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { type: string, maxLength: 500 }
