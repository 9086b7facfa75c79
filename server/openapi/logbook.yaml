paths:
  /trips:
    get:
      operationId: listTrips
      summary: List the caller's trips with their catches, newest first
      tags: [logbook]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of trips. It ends early after 1,000 catches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: saveTrip
      summary: Create or update a trip and its catches
      description: |
        The trip and each catch are separate records, and the later `updatedAt` wins for each. Stored catches that
        the body does not name are kept. A `photoId` that is not uploaded yet is answered with 422 on that field.
        A trip that was deleted after every change in the body is answered with 410.
      tags: [logbook]
      x-access: pro
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TripInput' }
      responses:
        '200':
          description: The trip as stored after the merge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Problem' }
  /trips/{id}:
    get:
      operationId: getTrip
      summary: Get a trip with its catches
      tags: [logbook]
      x-access: proOrLapsed
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '200':
          description: The trip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTrip
      summary: Delete a trip and its catches
      tags: [logbook]
      x-access: pro
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/DeletedAt'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The trip is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /logbook/summary:
    get:
      operationId: getLogbookSummary
      summary: Get the totals of the caller's logbook
      tags: [logbook]
      x-access: proOrLapsed
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LogbookSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /spots:
    get:
      operationId: listSpots
      summary: List all of the caller's spots by name
      tags: [logbook]
      x-access: proOrLapsed
      responses:
        '200':
          description: At most 2,000 spots.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpotList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: saveSpot
      summary: Create or update a spot; the later updatedAt wins
      tags: [logbook]
      x-access: pro
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SpotInput' }
      responses:
        '200':
          description: The spot as stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Spot' }
        default: { $ref: '#/components/responses/Problem' }
  /spots/{id}:
    delete:
      operationId: deleteSpot
      summary: Delete a spot and keep its trips
      tags: [logbook]
      x-access: pro
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - $ref: '#/components/parameters/DeletedAt'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The spot is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /insights:
    get:
      operationId: getInsights
      summary: Get statistics over the caller's trips
      tags: [logbook]
      x-access: proOrLapsed
      parameters:
        - name: year
          in: query
          description: Only trips that started in this year, in their own time zone.
          schema: { type: integer, minimum: 1900, maximum: 2200 }
        - name: species
          in: query
          description: Only catches of this species. Every trip still counts in hours fished.
          schema: { type: string, maxLength: 60 }
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Insights' }
        default: { $ref: '#/components/responses/Problem' }
  /waters/{id}/species:
    get:
      operationId: listCommunitySpecies
      summary: List the 10 species shared most at a water in the past 12 months
      tags: [logbook]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/WaterId'
      responses:
        '200':
          description: The species, most caught first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommunitySpeciesList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    DeletedAt:
      name: deletedAt
      in: query
      description: When the user deleted the record; now when omitted. A record edited later is kept, with 409.
      schema: { type: string, format: date-time }
  schemas:
    RecordVersion:
      type: string
      format: date-time
      description: When the record was last edited. The server clamps a future value to its own time.
    TripFields:
      type: object
      required: [id, spotId, waterId, lat, lon, start, end, timeZone, conditions, notes, updatedAt]
      properties:
        id: { type: string, format: uuid }
        spotId:
          { type: string, format: uuid, nullable: true, description: An unknown spot is stored as null. }
        waterId: { type: string, maxLength: 64, nullable: true }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time, description: After `start` by at most 31 days. }
        timeZone: { type: string, minLength: 1, maxLength: 64, example: America/Denver }
        conditions: { nullable: true, allOf: [{ $ref: '#/components/schemas/TripConditions' }] }
        notes: { type: string, maxLength: 500 }
        updatedAt: { $ref: '#/components/schemas/RecordVersion' }
    TripInput:
      allOf:
        - $ref: '#/components/schemas/TripFields'
        - type: object
          required: [catches, deletedCatches]
          properties:
            catches:
              type: array
              maxItems: 500
              items: { $ref: '#/components/schemas/CatchInput' }
            deletedCatches:
              type: array
              maxItems: 1000
              items: { $ref: '#/components/schemas/CatchDeletion' }
    Trip:
      allOf:
        - $ref: '#/components/schemas/TripFields'
        - type: object
          required: [spotName, waterName, catches, createdAt]
          properties:
            spotName: { type: string, nullable: true }
            waterName: { type: string, nullable: true }
            catches:
              type: array
              description: In order of `caughtAt`.
              items: { $ref: '#/components/schemas/Catch' }
            createdAt: { type: string, format: date-time }
    TripPage:
      type: object
      required: [trips, nextCursor]
      properties:
        trips:
          type: array
          items: { $ref: '#/components/schemas/Trip' }
        nextCursor: { type: string, nullable: true }
    TripConditions:
      type: object
      description: The conditions that the angler saw or typed.
      required:
        - observedAt
        - levelFt
        - flowCfs
        - waterTempF
        - airTempF
        - windMph
        - pressureHpa
        - pressureTrend
        - sky
        - activityScore
        - moonPhase
        - illumination
        - solunar
        - goldenHours
        - tides
      properties:
        observedAt: { type: string, format: date-time, nullable: true, description: Null when typed by hand. }
        levelFt: { type: number, format: double, minimum: -1000, maximum: 15000, nullable: true }
        flowCfs: { type: number, format: double, minimum: -5000000, maximum: 5000000, nullable: true }
        waterTempF: { type: number, format: double, minimum: 25, maximum: 110, nullable: true }
        airTempF: { type: number, format: double, minimum: -80, maximum: 140, nullable: true }
        windMph: { type: number, format: double, minimum: 0, maximum: 200, nullable: true }
        pressureHpa: { type: number, format: double, minimum: 500, maximum: 1100, nullable: true }
        pressureTrend: { nullable: true, allOf: [{ $ref: '#/components/schemas/Trend' }] }
        sky: { type: string, maxLength: 100, nullable: true }
        activityScore: { type: integer, minimum: 0, maximum: 100, nullable: true }
        moonPhase: { type: string, maxLength: 30, nullable: true, example: Waxing gibbous }
        illumination:
          { type: number, format: double, minimum: 0, maximum: 100, nullable: true, description: Percent. }
        solunar:
          type: array
          description: The windows of every day that the trip touches.
          maxItems: 140
          items: { $ref: '#/components/schemas/TripSolunarWindow' }
        goldenHours:
          type: array
          maxItems: 70
          items: { $ref: '#/components/schemas/TripGoldenHour' }
        tides:
          type: array
          maxItems: 140
          items: { $ref: '#/components/schemas/TideEvent' }
    SolunarKind: { type: string, enum: [major, minor] }
    TripSolunarWindow:
      type: object
      required: [kind, start, end]
      properties:
        kind: { $ref: '#/components/schemas/SolunarKind' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    TripGoldenHour:
      type: object
      required: [start, end]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    CatchInput:
      type: object
      required: [id, species, weightLb, lengthIn, caughtAt, bait, photoId, isPublic, updatedAt]
      properties:
        id: { type: string, format: uuid }
        species: { type: string, minLength: 1, maxLength: 60 }
        weightLb: { type: number, format: double, minimum: 0.01, maximum: 2000, nullable: true }
        lengthIn: { type: number, format: double, minimum: 0.1, maximum: 300, nullable: true }
        caughtAt: { type: string, format: date-time, description: Within 1 hour of the trip. }
        bait: { type: string, maxLength: 60, nullable: true }
        photoId: { type: string, format: uuid, nullable: true }
        isPublic: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/RecordVersion' }
    Catch:
      allOf:
        - $ref: '#/components/schemas/CatchInput'
        - type: object
          required: [photoUrl, waterTempF]
          properties:
            photoUrl: { type: string, nullable: true }
            waterTempF:
              { type: number, format: double, nullable: true, description: From the conditions of the trip. }
    CatchDeletion:
      type: object
      required: [id, deletedAt]
      properties:
        id: { type: string, format: uuid }
        deletedAt: { $ref: '#/components/schemas/RecordVersion' }
    LogbookSummary:
      type: object
      required: [tripCount, catchCount, bestWeightLb]
      properties:
        tripCount: { type: integer }
        catchCount: { type: integer }
        bestWeightLb: { type: number, format: double, nullable: true }
    SpotInput:
      type: object
      required: [id, name, lat, lon, waterId, updatedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 40 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        waterId: { type: string, maxLength: 64, nullable: true }
        updatedAt: { $ref: '#/components/schemas/RecordVersion' }
    Spot:
      allOf:
        - $ref: '#/components/schemas/SpotInput'
        - type: object
          required: [waterName, tripCount, catchCount, createdAt]
          properties:
            waterName: { type: string, nullable: true }
            tripCount: { type: integer }
            catchCount: { type: integer }
            createdAt: { type: string, format: date-time }
    SpotList:
      type: object
      required: [spots]
      properties:
        spots:
          type: array
          items: { $ref: '#/components/schemas/Spot' }
    Insights:
      type: object
      required: [loggedTripCount, requiredTripCount, years, species, report]
      properties:
        loggedTripCount: { type: integer, description: All trips; filters do not apply. }
        requiredTripCount: { type: integer }
        years:
          type: array
          description: The values that the year filter can take, newest first.
          items: { type: integer }
        species:
          type: array
          description: The values that the species filter can take, most caught first.
          items: { type: string }
        report:
          description: Null while `loggedTripCount` is below `requiredTripCount`.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/InsightReport' }]
    InsightReport:
      type: object
      required:
        - total
        - timesOfDay
        - months
        - species
        - baits
        - pressureTrends
        - moonPhases
        - solunarPeriods
        - waterTemperatures
        - personalBests
      properties:
        total: { $ref: '#/components/schemas/InsightGroup' }
        timesOfDay: { $ref: '#/components/schemas/InsightBreakdown' }
        months: { $ref: '#/components/schemas/InsightBreakdown' }
        species: { $ref: '#/components/schemas/InsightBreakdown' }
        baits: { $ref: '#/components/schemas/InsightBreakdown' }
        pressureTrends: { $ref: '#/components/schemas/InsightBreakdown' }
        moonPhases: { $ref: '#/components/schemas/InsightBreakdown' }
        solunarPeriods: { $ref: '#/components/schemas/InsightBreakdown' }
        waterTemperatures: { $ref: '#/components/schemas/InsightBreakdown' }
        personalBests:
          type: array
          description: The heaviest fish of each species, heaviest first.
          items: { $ref: '#/components/schemas/PersonalBest' }
    InsightBreakdown:
      type: object
      required: [groups, best]
      properties:
        groups:
          type: array
          items: { $ref: '#/components/schemas/InsightGroup' }
        best:
          description: Null when no group has enough fish to support a claim.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/InsightGroup' }]
    InsightGroup:
      type: object
      required:
        [key, catchCount, tripCount, hoursFished, catchesPerHour, otherCatchesPerHour, averageWeightLb]
      properties:
        key: { type: string, description: docs/insights.md lists the keys of each breakdown. }
        catchCount: { type: integer }
        tripCount: { type: integer }
        hoursFished: { type: number, format: double }
        catchesPerHour: { type: number, format: double, nullable: true }
        otherCatchesPerHour:
          { type: number, format: double, nullable: true, description: The rate in all other groups. }
        averageWeightLb: { type: number, format: double, nullable: true }
    PersonalBest:
      type: object
      required: [species, weightLb, tripId, caughtAt, timeZone]
      properties:
        species: { type: string }
        weightLb: { type: number, format: double }
        tripId: { type: string, format: uuid }
        caughtAt: { type: string, format: date-time }
        timeZone: { type: string }
    CommunitySpeciesList:
      type: object
      required: [species]
      properties:
        species:
          type: array
          items: { $ref: '#/components/schemas/CommunitySpecies' }
    CommunitySpecies:
      type: object
      required: [name, catchCount]
      properties:
        name: { type: string }
        catchCount: { type: integer }
