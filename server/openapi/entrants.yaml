paths:
  /tournaments/{id}/entrants:
    get:
      operationId: listEntrants
      summary: List entrants with their weighs
      tags: [tournaments]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: Every entrant, by boat number.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntrantList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: saveEntrant
      summary: Add or edit an entrant as the host
      description: In a series, the name selects the roster team or adds one. The later `updatedAt` wins.
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntrantInput' }
      responses:
        '200':
          description: The stored entrant.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entrant' }
        default: { $ref: '#/components/responses/Problem' }
  /tournaments/{id}/entrants/roster:
    post:
      operationId: enterRosterTeams
      summary: Enter roster teams in one step
      description: Teams that are already entered are skipped.
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterSelection' }
      responses:
        '200':
          description: Every entrant.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntrantList' }
        default: { $ref: '#/components/responses/Problem' }
  /tournaments/{id}/entry:
    put:
      operationId: joinTournament
      summary: Join an upcoming tournament
      description: A caller who is on the series roster enters under the roster name.
      tags: [tournaments]
      x-access: signedIn
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryInput' }
      responses:
        '200':
          description: The tournament.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tournament' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: withdrawFromTournament
      summary: Withdraw from an upcoming tournament
      tags: [tournaments]
      x-access: signedIn
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The tournament.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tournament' }
        default: { $ref: '#/components/responses/Problem' }
  /entrants/{id}:
    delete:
      operationId: deleteEntrant
      summary: Remove an entrant as the host
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/DeletionTime'
      responses:
        '204': { description: The deletion is applied or superseded. }
        default: { $ref: '#/components/responses/Problem' }
  /entrants/{id}/slip:
    put:
      operationId: saveWeighSlip
      summary: Set an entrant's bag, penalties and status
      description: The tournament must be live. The later `updatedAt` wins.
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeighSlip' }
      responses:
        '200':
          description: The stored slip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeighSlip' }
        default: { $ref: '#/components/responses/Problem' }
  /weighs:
    post:
      operationId: saveWeigh
      summary: Add or edit one fish
      description: The tournament must be live. The later `updatedAt` wins, also over a deletion.
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeighInput' }
      responses:
        '200':
          description: The stored weigh.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Weigh' }
        default: { $ref: '#/components/responses/Problem' }
  /weighs/{id}:
    delete:
      operationId: deleteWeigh
      summary: Delete one fish
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/DeletionTime'
      responses:
        '204': { description: The deletion is applied or superseded. }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    DeletionTime:
      name: updatedAt
      in: query
      description: When the deletion was made on the device; now when omitted.
      schema: { type: string, format: date-time }
  schemas:
    TeamName: { type: string, minLength: 1, maxLength: 60 }
    EntrantStatus:
      type: string
      description: '`weighed` without a bag or a weigh means no fish. A result is `weighed` as soon as it has either.'
      enum: [pending, weighed, didNotWeigh, disqualified]
    EntryInput:
      type: object
      required: [teamName]
      properties:
        teamName: { $ref: '#/components/schemas/TeamName' }
    RosterSelection:
      type: object
      required: [teamIds]
      properties:
        teamIds:
          type: array
          minItems: 1
          maxItems: 1000
          items: { type: string, format: uuid }
    EntrantInput:
      type: object
      required: [id, teamName, updatedAt]
      properties:
        id: { type: string, format: uuid }
        teamName: { $ref: '#/components/schemas/TeamName' }
        boatNumber:
          type: integer
          minimum: 1
          maximum: 9999
          description: When omitted, the current number, or the next one for a new entrant.
        isGuest:
          {
            type: boolean,
            description: "When omitted, the current value, or the roster's for a new entrant.",
          }
        updatedAt: { type: string, format: date-time }
    Entrant:
      type: object
      required: [id, tournamentId, userId, teamId, teamName, boatNumber, isGuest, updatedAt, slip, weighs]
      properties:
        id: { type: string, format: uuid }
        tournamentId: { type: string, format: uuid }
        userId: { type: string, format: uuid, nullable: true }
        teamId:
          { type: string, format: uuid, nullable: true, description: The roster team; null outside a series. }
        teamName: { type: string }
        boatNumber: { type: integer }
        isGuest: { type: boolean }
        updatedAt: { type: string, format: date-time }
        slip:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/WeighSlip' }]
        weighs:
          type: array
          description: In order of entry.
          items: { $ref: '#/components/schemas/EntrantWeigh' }
    EntrantList:
      type: object
      required: [version, entrants]
      properties:
        version: { type: integer, format: int64, description: The scoreboard version that this list matches. }
        entrants:
          type: array
          items: { $ref: '#/components/schemas/Entrant' }
    WeighSlip:
      type: object
      description: What an entrant has besides single fish. A bag replaces the single fish in scoring.
      required: [status, bag, deadFishCount, deductions, updatedAt]
      properties:
        status: { $ref: '#/components/schemas/EntrantStatus' }
        bag:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Bag' }]
        deadFishCount: { type: integer, minimum: 0, maximum: 10 }
        deductions:
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/Deduction' }
        updatedAt: { type: string, format: date-time }
    Bag:
      type: object
      required: [fishCount, weightLb, bigFishLb, enteredAt]
      properties:
        fishCount:
          { type: integer, minimum: 1, maximum: 10, description: At most the tournament's `maxFish`. }
        weightLb:
          { type: number, format: double, minimum: 0.01, maximum: 1500, description: Before penalties. }
        bigFishLb: { type: number, format: double, minimum: 0.01, maximum: 150, nullable: true }
        enteredAt: { type: string, format: date-time }
    Deduction:
      type: object
      required: [weightLb, reason]
      properties:
        weightLb: { type: number, format: double, minimum: 0.01, maximum: 150 }
        reason: { type: string, minLength: 1, maxLength: 60 }
    WeighInput:
      type: object
      required: [id, entrantId, weightLb, isBigFish, enteredAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        entrantId: { type: string, format: uuid }
        weightLb: { type: number, format: double, minimum: 0.01, maximum: 150 }
        isBigFish: { type: boolean }
        enteredAt: { type: string, format: date-time, description: An edit keeps the first value. }
        updatedAt: { type: string, format: date-time }
    Weigh:
      type: object
      required: [id, entrantId, weightLb, isBigFish, enteredAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        entrantId: { type: string, format: uuid }
        weightLb: { type: number, format: double }
        isBigFish: { type: boolean }
        enteredAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    EntrantWeigh:
      allOf:
        - $ref: '#/components/schemas/Weigh'
        - type: object
          required: [isCulled]
          properties:
            isCulled: { type: boolean }
