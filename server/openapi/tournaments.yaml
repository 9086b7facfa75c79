paths:
  /tournaments:
    get:
      operationId: listTournaments
      summary: List published tournaments and the caller's drafts
      tags: [tournaments]
      x-access: guest
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/TournamentFilter' } }
        - { name: waterId, in: query, schema: { type: string, maxLength: 64 } }
        - { name: seriesId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/NameQuery'
        - $ref: '#/components/parameters/Mine'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page; latest start first for `final`, otherwise earliest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TournamentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createTournament
      summary: Create a draft
      tags: [tournaments]
      x-access: signedIn
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TournamentInput' }
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tournament' }
        default: { $ref: '#/components/responses/Problem' }
  /tournaments/{id}:
    get:
      operationId: getTournament
      summary: Get a tournament
      tags: [tournaments]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The tournament. A draft is 404 for all but its host.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tournament' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateTournament
      summary: Edit a tournament that is not final
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TournamentInput' }
      responses:
        '200':
          description: The edited tournament.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tournament' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTournament
      summary: Delete a tournament that is not final
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: The tournament is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /tournaments/{id}/publish:
    post:
      operationId: publishTournament
      summary: Publish a draft
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The published tournament.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tournament' }
        default: { $ref: '#/components/responses/Problem' }
  /tournaments/{id}/finalise:
    post:
      operationId: finaliseTournament
      summary: Make a live tournament final
      description: Places and points stay as they stand. Every later write is answered 409.
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The final tournament.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tournament' }
        default: { $ref: '#/components/responses/Problem' }
  /tournaments/{id}/scoreboard:
    get:
      operationId: getScoreboard
      summary: Get places and points
      tags: [tournaments]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The scoreboard.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Scoreboard' }
        default: { $ref: '#/components/responses/Problem' }
  /tournaments/{id}/results.csv:
    get:
      operationId: exportResults
      summary: Export the scoreboard as CSV
      tags: [tournaments]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    NameQuery:
      name: q
      in: query
      description: Text that the name contains, ignoring case.
      schema: { type: string, maxLength: 100 }
    Mine:
      name: mine
      in: query
      description: Keeps only what the caller hosts or has entered.
      schema: { type: boolean }
  schemas:
    TournamentStatus:
      type: string
      enum: [draft, upcoming, live, final]
    TournamentFilter:
      type: string
      description: "`upcoming` includes the caller's drafts. `active` is live or upcoming, without drafts."
      enum: [upcoming, live, final, active]
    TournamentFormat:
      type: string
      enum: [totalWeight, bigFishOnly]
    TournamentInput:
      type: object
      required: [name, waterId, date, startAt, endAt, format, maxFish]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        waterId: { type: string, minLength: 1, maxLength: 64 }
        seriesId: { type: string, format: uuid, nullable: true }
        date: { type: string, format: date, description: The day of `startAt` in the water's time zone. }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        format: { $ref: '#/components/schemas/TournamentFormat' }
        maxFish: { type: integer, minimum: 1, maximum: 10 }
        bigFishBonus: { type: integer, minimum: 0, maximum: 100, description: 5 when omitted. }
        rulesText: { type: string, maxLength: 5000 }
        clubRules:
          description: Null or omitted inherits the series' rules, or the defaults outside a series.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/ClubRules' }]
    Tournament:
      type: object
      required:
        - id
        - hostId
        - hostName
        - seriesId
        - seriesName
        - name
        - waterId
        - water
        - date
        - startAt
        - endAt
        - format
        - maxFish
        - bigFishBonus
        - status
        - rulesText
        - clubRules
        - inheritsClubRules
        - ruleSentences
        - entrantCount
        - myEntrantId
        - shareUrl
      properties:
        id: { type: string, format: uuid }
        hostId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Null after the host's account is deleted.,
          }
        hostName: { type: string, description: '"Former host" when `hostId` is null.' }
        seriesId: { type: string, format: uuid, nullable: true }
        seriesName: { type: string, nullable: true }
        name: { type: string }
        waterId: { type: string }
        water: { $ref: '#/components/schemas/WaterSummary' }
        date: { type: string, format: date }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        format: { $ref: '#/components/schemas/TournamentFormat' }
        maxFish: { type: integer }
        bigFishBonus: { type: integer }
        status: { $ref: '#/components/schemas/TournamentStatus' }
        rulesText: { type: string }
        clubRules: { $ref: '#/components/schemas/ClubRules' }
        inheritsClubRules:
          { type: boolean, description: Whether `clubRules` are the series' or the defaults. }
        ruleSentences:
          type: array
          description: The scoring rules in plain sentences.
          items: { type: string }
        entrantCount: { type: integer }
        myEntrantId: { type: string, format: uuid, nullable: true, description: The caller's entry. }
        shareUrl: { type: string, description: The public scoreboard page. }
    TournamentPage:
      type: object
      required: [tournaments, liveCount, nextCursor]
      properties:
        tournaments:
          type: array
          items: { $ref: '#/components/schemas/Tournament' }
        liveCount: { type: integer, description: 'All live tournaments, whatever the filters.' }
        nextCursor: { type: string, nullable: true }
    TieBreak:
      type: string
      enum: [liveFish, totalFish, bigFish]
    NoCatchMode:
      type: string
      description: Teams that weigh in no fish earn `noCatchPoints`, or that many fewer than the last team with fish.
      enum: [fixed, belowLast]
    ClubRules:
      type: object
      description: Each example is the default.
      required:
        [allowsBags, allowsPenalties, deadFishPenaltyLb, tieBreaks, pointsTable, noCatchMode, noCatchPoints]
      properties:
        allowsBags:
          { type: boolean, example: false, description: Whether the scoring panel offers bag entry. }
        allowsPenalties:
          type: boolean
          example: false
          description: Whether the scoring panel offers dead fish, deductions and disqualification.
        deadFishPenaltyLb: { type: number, format: double, minimum: 0, maximum: 10, example: 0 }
        tieBreaks:
          type: array
          maxItems: 3
          uniqueItems: true
          example: []
          items: { $ref: '#/components/schemas/TieBreak' }
        pointsTable:
          type: array
          description: Points from 1st place down. Each later place earns one fewer, with a minimum of 1.
          minItems: 1
          maxItems: 200
          example: [151, 149]
          items: { type: integer, minimum: 1, maximum: 10000 }
        noCatchMode: { $ref: '#/components/schemas/NoCatchMode' }
        noCatchPoints: { type: integer, minimum: 0, maximum: 10000, example: 0 }
    Scoreboard:
      type: object
      required: [tournamentId, version, status, updatedAt, weighedCount, bigFish, results]
      properties:
        tournamentId: { type: string, format: uuid }
        version: { type: integer, format: int64, description: Increases with every change to the tournament. }
        status: { $ref: '#/components/schemas/TournamentStatus' }
        updatedAt: { type: string, format: date-time }
        weighedCount: { type: integer, description: The results whose status is not `pending`. }
        bigFish:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/BigFish' }]
        results:
          type: array
          description: Every entrant, by place and then by team name.
          items: { $ref: '#/components/schemas/Result' }
    BigFish:
      type: object
      required: [entrantId, teamName, weightLb, bonusPoints]
      properties:
        entrantId: { type: string, format: uuid }
        teamName: { type: string }
        weightLb: { type: number, format: double }
        bonusPoints: { type: integer }
    Result:
      type: object
      required: [entrantId, teamName, isGuest, status, place, isTied, fishCount, penaltyLb, totalLb, points]
      properties:
        entrantId: { type: string, format: uuid }
        teamName: { type: string }
        isGuest: { type: boolean }
        status: { $ref: '#/components/schemas/EntrantStatus' }
        place: { type: integer }
        isTied: { type: boolean }
        fishCount: { type: integer, description: Counted fish; culled ones are left out. }
        penaltyLb: { type: number, format: double }
        totalLb: { type: number, format: double, description: Net of penalties; 0 means no fish. }
        points: { type: integer, description: Includes the big fish bonus. }
