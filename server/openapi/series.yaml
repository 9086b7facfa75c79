paths:
  /series:
    get:
      operationId: listSeries
      summary: List series
      tags: [series]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/NameQuery'
        - $ref: '#/components/parameters/Mine'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page; newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SeriesPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSeries
      summary: Create a series
      tags: [series]
      x-access: signedIn
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SeriesInput' }
      responses:
        '201':
          description: The series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Series' }
        default: { $ref: '#/components/responses/Problem' }
  /series/{id}:
    get:
      operationId: getSeries
      summary: Get a series
      description: Its events are at `GET /tournaments?seriesId=`.
      tags: [series]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Series' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateSeries
      summary: Edit a series
      description: Final events keep their places and points.
      tags: [series]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SeriesInput' }
      responses:
        '200':
          description: The edited series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Series' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSeries
      summary: Delete a series that has no events
      tags: [series]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204': { description: The series is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /series/{id}/standings:
    get:
      operationId: getStandings
      summary: Get the season standings
      tags: [series]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The standings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Standings' }
        default: { $ref: '#/components/responses/Problem' }
  /series/{id}/standings.csv:
    get:
      operationId: exportStandings
      summary: Export the standings as CSV
      tags: [series]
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
  /series/{id}/teams:
    get:
      operationId: getRoster
      summary: List the roster
      tags: [series]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: Every team by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: addRosterTeams
      summary: Add teams to the roster
      description: Names that are already on the roster are skipped.
      tags: [series]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterAddition' }
      responses:
        '200':
          description: Every team by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
        default: { $ref: '#/components/responses/Problem' }
  /series/{id}/teams/preview:
    post:
      operationId: previewRoster
      summary: Read team names from pasted text
      description: Stores nothing. Unreadable text is a 422 on `text` that names the cause.
      tags: [series]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterPaste' }
      responses:
        '200':
          description: The teams found.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /teams/{id}:
    put:
      operationId: updateRosterTeam
      summary: Rename a team or set its guest flag and adjustment
      description: The name changes in every event; the guest flag only in events that are not final.
      tags: [series]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterTeamInput' }
      responses:
        '200':
          description: Every team by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteRosterTeam
      summary: Remove a team that has no entries
      tags: [series]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: Every team by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
        default: { $ref: '#/components/responses/Problem' }
  /teams/{id}/merge:
    post:
      operationId: mergeRosterTeam
      summary: Move a team's entries to another team and remove it
      description: Answers 409 when both teams are entered in one event.
      tags: [series]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterMerge' }
      responses:
        '200':
          description: Every team by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SeriesInput:
      type: object
      required: [name, year]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        year: { type: integer, minimum: 2000, maximum: 2100 }
        bestEventCount:
          type: integer
          minimum: 1
          maximum: 100
          nullable: true
          description: How many of a team's best scores count; all when null or omitted.
        clubRules:
          description: The defaults when null or omitted.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/ClubRules' }]
    Series:
      type: object
      required:
        - id
        - hostId
        - hostName
        - name
        - year
        - bestEventCount
        - clubRules
        - ruleSentences
        - eventCount
        - finalEventCount
        - liveEventCount
        - teamCount
        - myTeamId
        - shareUrl
      properties:
        id: { type: string, format: uuid }
        hostId: { type: string, format: uuid, nullable: true }
        hostName: { type: string, description: '"Former host" when `hostId` is null.' }
        name: { type: string }
        year: { type: integer }
        bestEventCount: { type: integer, nullable: true }
        clubRules: { $ref: '#/components/schemas/ClubRules' }
        ruleSentences:
          type: array
          items: { type: string }
        eventCount: { type: integer, description: Published events. }
        finalEventCount: { type: integer }
        liveEventCount: { type: integer }
        teamCount: { type: integer }
        myTeamId: { type: string, format: uuid, nullable: true, description: The caller's roster team. }
        shareUrl: { type: string, description: The public standings page. }
    SeriesPage:
      type: object
      required: [series, nextCursor]
      properties:
        series:
          type: array
          items: { $ref: '#/components/schemas/Series' }
        nextCursor: { type: string, nullable: true }
    Standings:
      type: object
      required: [seriesId, version, updatedAt, events, results]
      properties:
        seriesId: { type: string, format: uuid }
        version:
          {
            type: integer,
            format: int64,
            description: Increases with every change to the series or its events.,
          }
        updatedAt: { type: string, format: date-time }
        events:
          type: array
          description: The live and final events, earliest first.
          items: { $ref: '#/components/schemas/StandingsEvent' }
        results:
          type: array
          description: Teams with an entry or an adjustment, by place. Guests are left out.
          items: { $ref: '#/components/schemas/Standing' }
    StandingsEvent:
      type: object
      required: [id, name, date, status]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        date: { type: string, format: date }
        status: { $ref: '#/components/schemas/TournamentStatus' }
    Standing:
      type: object
      required:
        [teamId, teamName, place, isTied, previousPlace, points, totalLb, winCount, adjustment, scores]
      properties:
        teamId: { type: string, format: uuid }
        teamName: { type: string }
        place: { type: integer }
        isTied: { type: boolean }
        previousPlace: { type: integer, nullable: true, description: The place before the latest event. }
        points: { type: integer, description: The scores that are not dropped plus the adjustment. }
        totalLb: { type: number, format: double, description: The net weight of all events. }
        winCount: { type: integer }
        adjustment:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PointsAdjustment' }]
        scores:
          type: array
          description: One for each of `events`, in the same order.
          items: { $ref: '#/components/schemas/EventScore' }
    EventScore:
      type: object
      required: [points, isDropped]
      properties:
        points: { type: integer, nullable: true, description: Null when the team was not entered. }
        isDropped: { type: boolean }
    PointsAdjustment:
      type: object
      required: [points, reason]
      properties:
        points: { type: integer, minimum: -10000, maximum: 10000 }
        reason: { type: string, minLength: 1, maxLength: 60 }
    Roster:
      type: object
      required: [teams]
      properties:
        teams:
          type: array
          items: { $ref: '#/components/schemas/RosterTeam' }
    RosterTeam:
      type: object
      required: [id, name, userId, isGuest, adjustment, entryCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        userId: { type: string, format: uuid, nullable: true }
        isGuest: { type: boolean }
        adjustment:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PointsAdjustment' }]
        entryCount: { type: integer, description: Entries in published events. }
    RosterTeamInput:
      type: object
      required: [name, isGuest, adjustment]
      properties:
        name: { $ref: '#/components/schemas/TeamName' }
        isGuest: { type: boolean }
        adjustment:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PointsAdjustment' }]
    RosterAddition:
      type: object
      required: [names]
      properties:
        names:
          type: array
          minItems: 1
          maxItems: 1000
          items: { $ref: '#/components/schemas/TeamName' }
    RosterMerge:
      type: object
      required: [targetTeamId]
      properties:
        targetTeamId: { type: string, format: uuid, description: The team that remains. }
    RosterPaste:
      type: object
      required: [text]
      properties:
        text: { type: string, maxLength: 200000 }
    RosterPreview:
      type: object
      required: [teams, skippedLines]
      properties:
        teams:
          type: array
          items: { $ref: '#/components/schemas/RosterPreviewTeam' }
        skippedLines:
          type: array
          items: { $ref: '#/components/schemas/SkippedLine' }
    RosterPreviewTeam:
      type: object
      required: [name, isOnRoster]
      properties:
        name: { type: string }
        isOnRoster: { type: boolean }
    SkippedLine:
      type: object
      required: [lineNumber, text, reason]
      properties:
        lineNumber: { type: integer }
        text: { type: string }
        reason: { type: string, example: Header row }
