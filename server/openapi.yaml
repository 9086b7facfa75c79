# Code generated from openapi/*.yaml by go generate. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Weighpoint API
  version: 1.0.0
  description: |
    Each operation declares `x-access`: `guest`, `signedIn`, `proOrLapsed` or `pro`. All but `guest` require a
    session token as a Bearer header. `x-owner: true` adds that the record must belong to the caller.
security:
  - {}
  - sessionToken: []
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
            schema:
              $ref: '#/components/schemas/SignInLinkInput'
      responses:
        '204':
          description: The mail is queued.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/SignInTokenInput'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/SignInCodeInput'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Problem'
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out
      tags: [account]
      x-access: signedIn
      responses:
        '204':
          description: The session token no longer works.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateCurrentUser
      summary: Change the caller's name or weight unit
      tags: [account]
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserUpdate'
      responses:
        '200':
          description: The changed account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteCurrentUser
      summary: Delete the caller's account and data
      tags: [account]
      x-access: signedIn
      responses:
        '204':
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/AvatarInput'
      responses:
        '200':
          description: The changed account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Problem'
  /healthz:
    get:
      operationId: checkHealth
      summary: Report that the process is running
      tags: [operations]
      x-access: guest
      responses:
        '204':
          description: The process is running.
        default:
          $ref: '#/components/responses/Problem'
  /readyz:
    get:
      operationId: checkReadiness
      summary: Report whether the database answers
      tags: [operations]
      x-access: guest
      responses:
        '204':
          description: The process can serve requests.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/Receipt'
      responses:
        '200':
          description: The account with its new Pro status.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/AppStoreNotification'
      responses:
        '204':
          description: The notification was applied or needs no action.
        default:
          $ref: '#/components/responses/Problem'
  /waters/{id}/conditions:
    get:
      operationId: getWaterConditions
      summary: Get the current conditions of a water
      description: |
        When a provider fails, its block is the last snapshot, marked `isFallback`. A block with no snapshot is null
        and listed in `unavailableBlocks`. The status is 503 when every requested block is unavailable.
      tags: [conditions]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/WaterId'
        - $ref: '#/components/parameters/ConditionsBlockFilter'
      responses:
        '200':
          description: The requested blocks.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conditions'
        default:
          $ref: '#/components/responses/Problem'
  /conditions:
    get:
      operationId: getPointConditions
      summary: Get the conditions at a point, now or at a past time
      description: Coordinates are rounded to 0.01 degrees. Failures are reported as in `getWaterConditions`.
      tags: [conditions]
      x-access: guest
      parameters:
        - name: lat
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Latitude'}
        - name: lon
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Longitude'}
        - name: waterId
          in: query
          description: The water that holds the point. Its type selects the gauge and decides whether there are tides.
          schema: {type: string, maxLength: 64}
        - name: observedAt
          in: query
          description: A past time. Values come from provider history and are null where it has none.
          schema: {type: string, format: date-time}
        - $ref: '#/components/parameters/ConditionsBlockFilter'
      responses:
        '200':
          description: The requested blocks.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conditions'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/EntrantList'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/EntrantInput'
      responses:
        '200':
          description: The stored entrant.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entrant'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/RosterSelection'
      responses:
        '200':
          description: Every entrant.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntrantList'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/EntryInput'
      responses:
        '200':
          description: The tournament.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/Problem'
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
        '204':
          description: The deletion is applied or superseded.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/WeighSlip'
      responses:
        '200':
          description: The stored slip.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeighSlip'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/WeighInput'
      responses:
        '200':
          description: The stored weigh.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Weigh'
        default:
          $ref: '#/components/responses/Problem'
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
        '204':
          description: The deletion is applied or superseded.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/TripPage'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/TripInput'
      responses:
        '200':
          description: The trip as stored after the merge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Problem'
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
        '204':
          description: The trip is deleted.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/LogbookSummary'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/SpotList'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/SpotInput'
      responses:
        '200':
          description: The spot as stored.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spot'
        default:
          $ref: '#/components/responses/Problem'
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
        '204':
          description: The spot is deleted.
        default:
          $ref: '#/components/responses/Problem'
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
          schema: {type: integer, minimum: 1900, maximum: 2200}
        - name: species
          in: query
          description: Only catches of this species. Every trip still counts in hours fished.
          schema: {type: string, maxLength: 60}
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insights'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/CommunitySpeciesList'
        default:
          $ref: '#/components/responses/Problem'
  /map/ramps:
    get:
      operationId: getRampLayer
      summary: List the public boat ramps in a box
      description: Ramps that would overlap at the zoom are returned as one cluster.
      tags: [map]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/West'
        - $ref: '#/components/parameters/South'
        - $ref: '#/components/parameters/East'
        - $ref: '#/components/parameters/North'
        - $ref: '#/components/parameters/Zoom'
      responses:
        '200':
          description: The layer inside the box.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RampLayer'
        default:
          $ref: '#/components/responses/Problem'
  /map/waterways:
    get:
      operationId: getWaterwayLayer
      summary: List the shorelines and river courses in a box
      description: Shapes are simplified for the zoom and clipped to the box.
      tags: [map]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/West'
        - $ref: '#/components/parameters/South'
        - $ref: '#/components/parameters/East'
        - $ref: '#/components/parameters/North'
        - $ref: '#/components/parameters/Zoom'
      responses:
        '200':
          description: The layer inside the box.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaterwayLayer'
        default:
          $ref: '#/components/responses/Problem'
  /map/temperatures:
    get:
      operationId: getTemperatureLayer
      summary: List the community water temperatures in a box
      description: The median of the public readings of the past 24 hours in each 5 km cell.
      tags: [map]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/West'
        - $ref: '#/components/parameters/South'
        - $ref: '#/components/parameters/East'
        - $ref: '#/components/parameters/North'
        - $ref: '#/components/parameters/Zoom'
      responses:
        '200':
          description: The layer inside the box.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TemperatureLayer'
        default:
          $ref: '#/components/responses/Problem'
  /media:
    post:
      operationId: uploadMedia
      summary: Upload a photo
      description: |
        Takes JPEG, PNG or WebP of up to 10 MB and 40 megapixels, and stores it as JPEG without metadata.
        Repeating an `id` replaces the caller's own photo, so a queued upload can be sent again.
      tags: [media]
      x-access: signedIn
      x-owner: true
      x-max-body-bytes: 10551296 # 10 MB and 64 KB for the multipart framing
      parameters:
        - name: id
          in: query
          required: true
          description: Created by the app.
          schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUpload'
      responses:
        '200':
          description: The stored photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
        default:
          $ref: '#/components/responses/Problem'
  /media/{id}:
    get:
      operationId: getMedia
      summary: Download a photo
      description: An avatar or the photo of a shared catch is public. Any other photo answers 404 to all but its owner.
      tags: [media]
      x-access: guest
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - name: size
          in: query
          description: '`full` when omitted.'
          schema: {$ref: '#/components/schemas/MediaSize'}
      responses:
        '200':
          description: The photo.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/SeriesPage'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/SeriesInput'
      responses:
        '201':
          description: The series.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Series'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/SeriesInput'
      responses:
        '200':
          description: The edited series.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteSeries
      summary: Delete a series that has no events
      tags: [series]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204':
          description: The series is deleted.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Standings'
        default:
          $ref: '#/components/responses/Problem'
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
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            text/csv:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Roster'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/RosterAddition'
      responses:
        '200':
          description: Every team by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Roster'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/RosterPaste'
      responses:
        '200':
          description: The teams found.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RosterPreview'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/RosterTeamInput'
      responses:
        '200':
          description: Every team by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Roster'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Roster'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/RosterMerge'
      responses:
        '200':
          description: Every team by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Roster'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/PostPage'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/ReactionInput'
      responses:
        '204':
          description: The reaction is stored.
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteReaction
      summary: Remove the caller's reaction
      tags: [social]
      x-access: pro
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204':
          description: The caller has no reaction.
        default:
          $ref: '#/components/responses/Problem'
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
          schema: {type: string, minLength: 2, maxLength: 100}
      responses:
        '200':
          description: Up to 30 anglers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnglerList'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/AnglerList'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/AnglerList'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/AnglerList'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/AnglerProfile'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/PostPage'
        default:
          $ref: '#/components/responses/Problem'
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
        '204':
          description: The caller follows the angler.
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: unfollowAngler
      summary: Stop following an angler
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204':
          description: The caller does not follow the angler.
        default:
          $ref: '#/components/responses/Problem'
  /anglers/{id}/block:
    put:
      operationId: blockAngler
      summary: Hide the caller and an angler from each other
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204':
          description: The block is stored and follows between the two are removed.
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: unblockAngler
      summary: Remove the caller's block
      tags: [social]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204':
          description: The caller does not block the angler.
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/ReportInput'
      responses:
        '204':
          description: The report is stored and its mail is queued.
        default:
          $ref: '#/components/responses/Problem'
  /tournaments:
    get:
      operationId: listTournaments
      summary: List published tournaments and the caller's drafts
      tags: [tournaments]
      x-access: guest
      parameters:
        - {name: status, in: query, schema: {$ref: '#/components/schemas/TournamentFilter'}}
        - {name: waterId, in: query, schema: {type: string, maxLength: 64}}
        - {name: seriesId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/NameQuery'
        - $ref: '#/components/parameters/Mine'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page; latest start first for `final`, otherwise earliest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentPage'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/TournamentInput'
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/Problem'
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
            schema:
              $ref: '#/components/schemas/TournamentInput'
      responses:
        '200':
          description: The edited tournament.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteTournament
      summary: Delete a tournament that is not final
      tags: [tournaments]
      x-access: signedIn
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
      responses:
        '204':
          description: The tournament is deleted.
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/Problem'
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
              schema:
                $ref: '#/components/schemas/Scoreboard'
        default:
          $ref: '#/components/responses/Problem'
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
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            text/csv:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
  /waters:
    get:
      operationId: searchWaters
      summary: Search waters by name, or list those nearest to a coordinate
      description: Requires either `q`, or both `lat` and `lon`. With `q`, the best-known match comes first.
      tags: [waters]
      x-access: guest
      parameters:
        - {name: q, in: query, schema: {type: string, maxLength: 100}}
        - {name: lat, in: query, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: lon, in: query, schema: {$ref: '#/components/schemas/Longitude'}}
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The matches, best first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaterList'
        default:
          $ref: '#/components/responses/Problem'
  /waters/popular:
    get:
      operationId: listPopularWaters
      summary: List the best-known waters, one for each state
      tags: [waters]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The waters, best known first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaterList'
        default:
          $ref: '#/components/responses/Problem'
  /waters/{id}:
    get:
      operationId: getWater
      summary: Get one water
      tags: [waters]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/WaterId'
      responses:
        '200':
          description: The water.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Water'
        default:
          $ref: '#/components/responses/Problem'
  /waters/{id}/reaches:
    get:
      operationId: listWaterReaches
      summary: List the gauged reaches of a river, or the tide stations of a bay or ocean
      description: For a reach, lists all reaches of its parent, itself included. Empty for most waters.
      tags: [waters]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/WaterId'
      responses:
        '200':
          description: The reaches; those of a river from upstream to downstream.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WaterList'
        default:
          $ref: '#/components/responses/Problem'
# Messages of the WebSocket at `GET /realtime`, which needs no session. See docs/realtime.md.
components:
  schemas:
    EmailAddress:
      type: string
      minLength: 3
      maxLength: 254
    DisplayName:
      type: string
      minLength: 2
      maxLength: 30
    WeightUnit:
      type: string
      enum: [decimalPounds, poundsOunces]
    Angler:
      type: object
      description: What other people see of a user.
      required: [id, displayName, avatarUrl]
      properties:
        id:
          type: string
          format: uuid
        displayName:
          $ref: '#/components/schemas/DisplayName'
        avatarUrl:
          type: string
          nullable: true
          description: Relative to the API's base URL.
    User:
      type: object
      required: [id, email, displayName, avatarUrl, weightUnit, isPro, proUntil, createdAt]
      properties:
        id:
          type: string
          format: uuid
        email:
          $ref: '#/components/schemas/EmailAddress'
        displayName:
          $ref: '#/components/schemas/DisplayName'
        avatarUrl:
          type: string
          nullable: true
          description: Relative to the API's base URL.
        weightUnit:
          $ref: '#/components/schemas/WeightUnit'
        isPro:
          type: boolean
        proUntil:
          type: string
          format: date-time
          nullable: true
          description: Null if the user never had Pro; in the past if Pro has lapsed.
        createdAt:
          type: string
          format: date-time
    UserUpdate:
      type: object
      description: An omitted field keeps its value.
      properties:
        displayName:
          $ref: '#/components/schemas/DisplayName'
        weightUnit:
          $ref: '#/components/schemas/WeightUnit'
    AvatarInput:
      type: object
      required: [mediaId]
      properties:
        mediaId:
          type: string
          format: uuid
          nullable: true
    Session:
      type: object
      required: [token, user, isNewUser]
      properties:
        token:
          type: string
          description: Expires after 90 days without use.
        user:
          $ref: '#/components/schemas/User'
        isNewUser:
          type: boolean
          description: The sign-in created the account with a generated name.
    SignInLinkInput:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
    SignInTokenInput:
      type: object
      required: [token]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 100
    SignInCodeInput:
      type: object
      required: [email, code]
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
        code:
          type: string
          pattern: '^[0-9]{8}$'
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    Problem:
      type: object
      required: [status, code, title, detail]
      properties:
        status:
          type: integer
        code:
          $ref: '#/components/schemas/ProblemCode'
        title:
          type: string
        detail:
          type: string
          description: The cause; suitable for display.
        errors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
    ProblemCode:
      type: string
      enum:
        - malformed
        - unauthenticated
        - proRequired
        - forbidden
        - notFound
        - conflict
        - gone
        - tooLarge
        - invalid
        - rateLimited
        - internal
        - unavailable
    FieldError:
      type: object
      required: [field, message]
      properties:
        field:
          type: string
          description: A parameter name or a dotted body path.
          example: catches.0.weightLb
        message:
          type: string
    Store:
      type: string
      enum: [appStore, googlePlay]
    Receipt:
      type: object
      required: [store, token]
      properties:
        store:
          $ref: '#/components/schemas/Store'
        token:
          type: string
          minLength: 8
          maxLength: 20000
          description: Apple's signed transaction, or Google's purchase token.
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload:
          type: string
          maxLength: 100000
    ConditionsBlock:
      type: string
      enum: [water, weather, tides]
    Conditions:
      type: object
      description: A block is null when it was not requested or is unavailable.
      required: [water, weather, tides, unavailableBlocks]
      properties:
        water:
          nullable: true
          allOf: [{$ref: '#/components/schemas/WaterConditions'}]
        weather:
          nullable: true
          allOf: [{$ref: '#/components/schemas/WeatherConditions'}]
        tides:
          nullable: true
          allOf: [{$ref: '#/components/schemas/TideConditions'}]
        unavailableBlocks:
          type: array
          items:
            $ref: '#/components/schemas/ConditionsBlock'
    MeasuringStation:
      type: object
      required: [id, name, distanceKm]
      properties:
        id:
          type: string
        name:
          type: string
        distanceKm:
          type: number
          format: double
    Trend:
      type: string
      enum: [rising, steady, falling]
    WaterConditions:
      type: object
      required:
        - fetchedAt
        - isFallback
        - gauge
        - readingAt
        - levelFt
        - levelAt
        - levelKind
        - levelTrend
        - levelHistory
        - flowCfs
        - flowAt
        - waterTempF
        - waterTempAt
        - waterTempStation
      properties:
        fetchedAt:
          type: string
          format: date-time
        isFallback:
          type: boolean
          description: The provider failed and this is the last snapshot.
        gauge:
          description: Null when no gauge within 25 km is active. `waterTempF` can still have a value.
          nullable: true
          allOf: [{$ref: '#/components/schemas/MeasuringStation'}]
        readingAt:
          type: string
          format: date-time
          nullable: true
          description: The time of the gauge's newest row.
        levelFt:
          type: number
          format: double
          nullable: true
        levelAt:
          type: string
          format: date-time
          nullable: true
        levelKind:
          $ref: '#/components/schemas/LevelKind'
        levelTrend:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Trend'}]
        levelHistory:
          type: array
          description: Up to seven days, hourly, oldest first. Hours without a value are omitted.
          items:
            $ref: '#/components/schemas/LevelSample'
        flowCfs:
          type: number
          format: double
          nullable: true
          description: Negative when the flow is reversed.
        flowAt:
          type: string
          format: date-time
          nullable: true
        waterTempF:
          type: number
          format: double
          nullable: true
        waterTempAt:
          type: string
          format: date-time
          nullable: true
        waterTempStation:
          description: The NOAA station that supplied `waterTempF`; null when the gauge did.
          nullable: true
          allOf: [{$ref: '#/components/schemas/MeasuringStation'}]
    LevelKind:
      type: string
      description: Height on the gauge, or elevation of the surface above a datum.
      enum: [gaugeHeight, elevation]
    LevelSample:
      type: object
      required: [time, levelFt]
      properties:
        time:
          type: string
          format: date-time
        levelFt:
          type: number
          format: double
    WeatherConditions:
      type: object
      description: Every value is null where the weather service has no coverage.
      required:
        - fetchedAt
        - isFallback
        - airTempF
        - windMph
        - windDirection
        - pressureHpa
        - pressureTrend
        - sky
        - skyKind
        - alerts
      properties:
        fetchedAt:
          type: string
          format: date-time
        isFallback:
          type: boolean
          description: The provider failed and this is the last snapshot.
        airTempF:
          type: number
          format: double
          nullable: true
        windMph:
          type: number
          format: double
          nullable: true
          description: A whole number.
        windDirection:
          type: string
          nullable: true
          description: The compass point the wind blows from.
          example: SW
        pressureHpa:
          type: number
          format: double
          nullable: true
        pressureTrend:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Trend'}]
        sky:
          type: string
          nullable: true
          example: Partly sunny
        skyKind:
          nullable: true
          allOf: [{$ref: '#/components/schemas/SkyKind'}]
        alerts:
          type: array
          nullable: true
          description: Active warnings, watches and advisories, most severe first. Null when they could not be checked.
          items:
            $ref: '#/components/schemas/WeatherAlert'
    SkyKind:
      type: string
      enum: [clear, partlyCloudy, cloudy, fog, rain, snow, thunderstorm]
    WeatherAlert:
      type: object
      required: [id, event, level, description, instruction, endsAt]
      properties:
        id:
          type: string
        event:
          type: string
          example: Small Craft Advisory
        level:
          $ref: '#/components/schemas/WeatherAlertLevel'
        description:
          type: string
        instruction:
          type: string
          nullable: true
        endsAt:
          type: string
          format: date-time
          nullable: true
    WeatherAlertLevel:
      type: string
      enum: [warning, watch, advisory]
    TideConditions:
      type: object
      required: [fetchedAt, isFallback, station, events]
      properties:
        fetchedAt:
          type: string
          format: date-time
        isFallback:
          type: boolean
          description: The provider failed and this is the last snapshot.
        station:
          description: Null when the water has no tides.
          nullable: true
          allOf: [{$ref: '#/components/schemas/MeasuringStation'}]
        events:
          type: array
          description: Highs and lows from two days before until eight days after the requested time, oldest first.
          items:
            $ref: '#/components/schemas/TideEvent'
    TideEvent:
      type: object
      required: [time, type, heightFt]
      properties:
        time:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/TideType'
        heightFt:
          type: number
          format: double
          description: Above mean lower low water.
    TideType:
      type: string
      enum: [H, L]
    TeamName:
      type: string
      minLength: 1
      maxLength: 60
    EntrantStatus:
      type: string
      description: '`weighed` without a bag or a weigh means no fish. A result is `weighed` as soon as it has either.'
      enum: [pending, weighed, didNotWeigh, disqualified]
    EntryInput:
      type: object
      required: [teamName]
      properties:
        teamName:
          $ref: '#/components/schemas/TeamName'
    RosterSelection:
      type: object
      required: [teamIds]
      properties:
        teamIds:
          type: array
          minItems: 1
          maxItems: 1000
          items:
            type: string
            format: uuid
    EntrantInput:
      type: object
      required: [id, teamName, updatedAt]
      properties:
        id:
          type: string
          format: uuid
        teamName:
          $ref: '#/components/schemas/TeamName'
        boatNumber:
          type: integer
          minimum: 1
          maximum: 9999
          description: When omitted, the current number, or the next one for a new entrant.
        isGuest:
          type: boolean
          description: "When omitted, the current value, or the roster's for a new entrant."
        updatedAt:
          type: string
          format: date-time
    Entrant:
      type: object
      required: [id, tournamentId, userId, teamId, teamName, boatNumber, isGuest, updatedAt, slip, weighs]
      properties:
        id:
          type: string
          format: uuid
        tournamentId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        teamId:
          type: string
          format: uuid
          nullable: true
          description: The roster team; null outside a series.
        teamName:
          type: string
        boatNumber:
          type: integer
        isGuest:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        slip:
          nullable: true
          allOf: [{$ref: '#/components/schemas/WeighSlip'}]
        weighs:
          type: array
          description: In order of entry.
          items:
            $ref: '#/components/schemas/EntrantWeigh'
    EntrantList:
      type: object
      required: [version, entrants]
      properties:
        version:
          type: integer
          format: int64
          description: The scoreboard version that this list matches.
        entrants:
          type: array
          items:
            $ref: '#/components/schemas/Entrant'
    WeighSlip:
      type: object
      description: What an entrant has besides single fish. A bag replaces the single fish in scoring.
      required: [status, bag, deadFishCount, deductions, updatedAt]
      properties:
        status:
          $ref: '#/components/schemas/EntrantStatus'
        bag:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Bag'}]
        deadFishCount:
          type: integer
          minimum: 0
          maximum: 10
        deductions:
          type: array
          maxItems: 10
          items:
            $ref: '#/components/schemas/Deduction'
        updatedAt:
          type: string
          format: date-time
    Bag:
      type: object
      required: [fishCount, weightLb, bigFishLb, enteredAt]
      properties:
        fishCount:
          type: integer
          minimum: 1
          maximum: 10
          description: At most the tournament's `maxFish`.
        weightLb:
          type: number
          format: double
          minimum: 0.01
          maximum: 1500
          description: Before penalties.
        bigFishLb:
          type: number
          format: double
          minimum: 0.01
          maximum: 150
          nullable: true
        enteredAt:
          type: string
          format: date-time
    Deduction:
      type: object
      required: [weightLb, reason]
      properties:
        weightLb:
          type: number
          format: double
          minimum: 0.01
          maximum: 150
        reason:
          type: string
          minLength: 1
          maxLength: 60
    WeighInput:
      type: object
      required: [id, entrantId, weightLb, isBigFish, enteredAt, updatedAt]
      properties:
        id:
          type: string
          format: uuid
        entrantId:
          type: string
          format: uuid
        weightLb:
          type: number
          format: double
          minimum: 0.01
          maximum: 150
        isBigFish:
          type: boolean
        enteredAt:
          type: string
          format: date-time
          description: An edit keeps the first value.
        updatedAt:
          type: string
          format: date-time
    Weigh:
      type: object
      required: [id, entrantId, weightLb, isBigFish, enteredAt, updatedAt]
      properties:
        id:
          type: string
          format: uuid
        entrantId:
          type: string
          format: uuid
        weightLb:
          type: number
          format: double
        isBigFish:
          type: boolean
        enteredAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
    EntrantWeigh:
      allOf:
        - $ref: '#/components/schemas/Weigh'
        - type: object
          required: [isCulled]
          properties:
            isCulled: {type: boolean}
    RecordVersion:
      type: string
      format: date-time
      description: When the record was last edited. The server clamps a future value to its own time.
    TripFields:
      type: object
      required: [id, spotId, waterId, lat, lon, start, end, timeZone, conditions, notes, updatedAt]
      properties:
        id:
          type: string
          format: uuid
        spotId:
          type: string
          format: uuid
          nullable: true
          description: An unknown spot is stored as null.
        waterId:
          type: string
          maxLength: 64
          nullable: true
        lat:
          $ref: '#/components/schemas/Latitude'
        lon:
          $ref: '#/components/schemas/Longitude'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          description: After `start` by at most 31 days.
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          example: America/Denver
        conditions:
          nullable: true
          allOf: [{$ref: '#/components/schemas/TripConditions'}]
        notes:
          type: string
          maxLength: 500
        updatedAt:
          $ref: '#/components/schemas/RecordVersion'
    TripInput:
      allOf:
        - $ref: '#/components/schemas/TripFields'
        - type: object
          required: [catches, deletedCatches]
          properties:
            catches:
              type: array
              maxItems: 500
              items: {$ref: '#/components/schemas/CatchInput'}
            deletedCatches:
              type: array
              maxItems: 1000
              items: {$ref: '#/components/schemas/CatchDeletion'}
    Trip:
      allOf:
        - $ref: '#/components/schemas/TripFields'
        - type: object
          required: [spotName, waterName, catches, createdAt]
          properties:
            spotName: {type: string, nullable: true}
            waterName: {type: string, nullable: true}
            catches:
              type: array
              description: In order of `caughtAt`.
              items: {$ref: '#/components/schemas/Catch'}
            createdAt: {type: string, format: date-time}
    TripPage:
      type: object
      required: [trips, nextCursor]
      properties:
        trips:
          type: array
          items:
            $ref: '#/components/schemas/Trip'
        nextCursor:
          type: string
          nullable: true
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
        observedAt:
          type: string
          format: date-time
          nullable: true
          description: Null when typed by hand.
        levelFt:
          type: number
          format: double
          minimum: -1000
          maximum: 15000
          nullable: true
        flowCfs:
          type: number
          format: double
          minimum: -5000000
          maximum: 5000000
          nullable: true
        waterTempF:
          type: number
          format: double
          minimum: 25
          maximum: 110
          nullable: true
        airTempF:
          type: number
          format: double
          minimum: -80
          maximum: 140
          nullable: true
        windMph:
          type: number
          format: double
          minimum: 0
          maximum: 200
          nullable: true
        pressureHpa:
          type: number
          format: double
          minimum: 500
          maximum: 1100
          nullable: true
        pressureTrend:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Trend'}]
        sky:
          type: string
          maxLength: 100
          nullable: true
        activityScore:
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
        moonPhase:
          type: string
          maxLength: 30
          nullable: true
          example: Waxing gibbous
        illumination:
          type: number
          format: double
          minimum: 0
          maximum: 100
          nullable: true
          description: Percent.
        solunar:
          type: array
          description: The windows of every day that the trip touches.
          maxItems: 140
          items:
            $ref: '#/components/schemas/TripSolunarWindow'
        goldenHours:
          type: array
          maxItems: 70
          items:
            $ref: '#/components/schemas/TripGoldenHour'
        tides:
          type: array
          maxItems: 140
          items:
            $ref: '#/components/schemas/TideEvent'
    SolunarKind:
      type: string
      enum: [major, minor]
    TripSolunarWindow:
      type: object
      required: [kind, start, end]
      properties:
        kind:
          $ref: '#/components/schemas/SolunarKind'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
    TripGoldenHour:
      type: object
      required: [start, end]
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
    CatchInput:
      type: object
      required: [id, species, weightLb, lengthIn, caughtAt, bait, photoId, isPublic, updatedAt]
      properties:
        id:
          type: string
          format: uuid
        species:
          type: string
          minLength: 1
          maxLength: 60
        weightLb:
          type: number
          format: double
          minimum: 0.01
          maximum: 2000
          nullable: true
        lengthIn:
          type: number
          format: double
          minimum: 0.1
          maximum: 300
          nullable: true
        caughtAt:
          type: string
          format: date-time
          description: Within 1 hour of the trip.
        bait:
          type: string
          maxLength: 60
          nullable: true
        photoId:
          type: string
          format: uuid
          nullable: true
        isPublic:
          type: boolean
        updatedAt:
          $ref: '#/components/schemas/RecordVersion'
    Catch:
      allOf:
        - $ref: '#/components/schemas/CatchInput'
        - type: object
          required: [photoUrl, waterTempF]
          properties:
            photoUrl: {type: string, nullable: true}
            waterTempF: {type: number, format: double, nullable: true, description: From the conditions of the trip.}
    CatchDeletion:
      type: object
      required: [id, deletedAt]
      properties:
        id:
          type: string
          format: uuid
        deletedAt:
          $ref: '#/components/schemas/RecordVersion'
    LogbookSummary:
      type: object
      required: [tripCount, catchCount, bestWeightLb]
      properties:
        tripCount:
          type: integer
        catchCount:
          type: integer
        bestWeightLb:
          type: number
          format: double
          nullable: true
    SpotInput:
      type: object
      required: [id, name, lat, lon, waterId, updatedAt]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        lat:
          $ref: '#/components/schemas/Latitude'
        lon:
          $ref: '#/components/schemas/Longitude'
        waterId:
          type: string
          maxLength: 64
          nullable: true
        updatedAt:
          $ref: '#/components/schemas/RecordVersion'
    Spot:
      allOf:
        - $ref: '#/components/schemas/SpotInput'
        - type: object
          required: [waterName, tripCount, catchCount, createdAt]
          properties:
            waterName: {type: string, nullable: true}
            tripCount: {type: integer}
            catchCount: {type: integer}
            createdAt: {type: string, format: date-time}
    SpotList:
      type: object
      required: [spots]
      properties:
        spots:
          type: array
          items:
            $ref: '#/components/schemas/Spot'
    Insights:
      type: object
      required: [loggedTripCount, requiredTripCount, years, species, report]
      properties:
        loggedTripCount:
          type: integer
          description: All trips; filters do not apply.
        requiredTripCount:
          type: integer
        years:
          type: array
          description: The values that the year filter can take, newest first.
          items:
            type: integer
        species:
          type: array
          description: The values that the species filter can take, most caught first.
          items:
            type: string
        report:
          description: Null while `loggedTripCount` is below `requiredTripCount`.
          nullable: true
          allOf: [{$ref: '#/components/schemas/InsightReport'}]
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
        total:
          $ref: '#/components/schemas/InsightGroup'
        timesOfDay:
          $ref: '#/components/schemas/InsightBreakdown'
        months:
          $ref: '#/components/schemas/InsightBreakdown'
        species:
          $ref: '#/components/schemas/InsightBreakdown'
        baits:
          $ref: '#/components/schemas/InsightBreakdown'
        pressureTrends:
          $ref: '#/components/schemas/InsightBreakdown'
        moonPhases:
          $ref: '#/components/schemas/InsightBreakdown'
        solunarPeriods:
          $ref: '#/components/schemas/InsightBreakdown'
        waterTemperatures:
          $ref: '#/components/schemas/InsightBreakdown'
        personalBests:
          type: array
          description: The heaviest fish of each species, heaviest first.
          items:
            $ref: '#/components/schemas/PersonalBest'
    InsightBreakdown:
      type: object
      required: [groups, best]
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/InsightGroup'
        best:
          description: Null when no group has enough fish to support a claim.
          nullable: true
          allOf: [{$ref: '#/components/schemas/InsightGroup'}]
    InsightGroup:
      type: object
      required: [key, catchCount, tripCount, hoursFished, catchesPerHour, otherCatchesPerHour, averageWeightLb]
      properties:
        key:
          type: string
          description: docs/insights.md lists the keys of each breakdown.
        catchCount:
          type: integer
        tripCount:
          type: integer
        hoursFished:
          type: number
          format: double
        catchesPerHour:
          type: number
          format: double
          nullable: true
        otherCatchesPerHour:
          type: number
          format: double
          nullable: true
          description: The rate in all other groups.
        averageWeightLb:
          type: number
          format: double
          nullable: true
    PersonalBest:
      type: object
      required: [species, weightLb, tripId, caughtAt, timeZone]
      properties:
        species:
          type: string
        weightLb:
          type: number
          format: double
        tripId:
          type: string
          format: uuid
        caughtAt:
          type: string
          format: date-time
        timeZone:
          type: string
    CommunitySpeciesList:
      type: object
      required: [species]
      properties:
        species:
          type: array
          items:
            $ref: '#/components/schemas/CommunitySpecies'
    CommunitySpecies:
      type: object
      required: [name, catchCount]
      properties:
        name:
          type: string
        catchCount:
          type: integer
    RampLayer:
      type: object
      required: [ramps, clusters]
      properties:
        ramps:
          type: array
          items:
            $ref: '#/components/schemas/Ramp'
        clusters:
          type: array
          items:
            $ref: '#/components/schemas/RampCluster'
    Ramp:
      type: object
      required: [id, name, waterName, lat, lon]
      properties:
        id:
          type: integer
        name:
          type: string
          nullable: true
        waterName:
          type: string
          nullable: true
        lat:
          $ref: '#/components/schemas/Latitude'
        lon:
          $ref: '#/components/schemas/Longitude'
    RampCluster:
      type: object
      required: [rampCount, lat, lon]
      properties:
        rampCount:
          type: integer
        lat:
          $ref: '#/components/schemas/Latitude'
        lon:
          $ref: '#/components/schemas/Longitude'
    WaterwayLayer:
      type: object
      required: [areas, lines]
      properties:
        areas:
          description: The coordinates of a GeoJSON MultiPolygon.
          type: array
          items:
            type: array
            items:
              $ref: '#/components/schemas/PositionList'
        lines:
          description: The coordinates of a GeoJSON MultiLineString.
          type: array
          items:
            $ref: '#/components/schemas/PositionList'
    PositionList:
      type: array
      items:
        description: Longitude, then latitude.
        type: array
        items:
          type: number
          format: double
    TemperatureLayer:
      type: object
      required: [cells]
      properties:
        cells:
          type: array
          items:
            $ref: '#/components/schemas/TemperatureCell'
    TemperatureCell:
      type: object
      required: [lat, lon, waterTempF, readingCount, latestReadingAt]
      properties:
        lat:
          $ref: '#/components/schemas/Latitude'
        lon:
          $ref: '#/components/schemas/Longitude'
        waterTempF:
          type: number
          format: double
        readingCount:
          type: integer
          description: One reading for each trip.
        latestReadingAt:
          type: string
          format: date-time
    MediaSize:
      type: string
      description: The longer side is at most 2,048 pixels for `full` and 400 for `thumbnail`.
      enum: [full, thumbnail]
    MediaUpload:
      type: object
      required: [file]
      properties:
        file:
          type: string
          format: binary
    Media:
      type: object
      required: [id, url]
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          description: Relative to the API's base URL.
          example: /media/0b0f6c2e-6a53-4a0c-9d52-3f1f3c1a7e11
    RealtimeRequestType:
      type: string
      enum: [subscribe, unsubscribe, ping]
    RealtimeRequest:
      type: object
      description: Sent by the client. `subscribe` is answered with the topic's current state, `ping` with `pong`.
      required: [type]
      properties:
        type:
          $ref: '#/components/schemas/RealtimeRequestType'
        topic:
          type: string
          description: '`tournament:{id}` or `series:{id}`; the public pages append `:html`.'
    RealtimeMessageType:
      type: string
      enum: [scoreboard, standings, html, error, pong]
    RealtimeMessage:
      type: object
      description: Sent by the server. The property named by `type` is present.
      required: [type]
      properties:
        type:
          $ref: '#/components/schemas/RealtimeMessageType'
        topic:
          type: string
        scoreboard:
          $ref: '#/components/schemas/Scoreboard'
        standings:
          $ref: '#/components/schemas/Standings'
        html:
          type: string
          description: The content of a public page.
        error:
          $ref: '#/components/schemas/RealtimeError'
    RealtimeError:
      type: object
      description: A draft, a deleted record and an unknown id are all `notFound`; the subscription stays open.
      required: [code, detail]
      properties:
        code:
          $ref: '#/components/schemas/ProblemCode'
        detail:
          type: string
    SeriesInput:
      type: object
      required: [name, year]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        year:
          type: integer
          minimum: 2000
          maximum: 2100
        bestEventCount:
          type: integer
          minimum: 1
          maximum: 100
          nullable: true
          description: How many of a team's best scores count; all when null or omitted.
        clubRules:
          description: The defaults when null or omitted.
          nullable: true
          allOf: [{$ref: '#/components/schemas/ClubRules'}]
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
        id:
          type: string
          format: uuid
        hostId:
          type: string
          format: uuid
          nullable: true
        hostName:
          type: string
          description: '"Former host" when `hostId` is null.'
        name:
          type: string
        year:
          type: integer
        bestEventCount:
          type: integer
          nullable: true
        clubRules:
          $ref: '#/components/schemas/ClubRules'
        ruleSentences:
          type: array
          items:
            type: string
        eventCount:
          type: integer
          description: Published events.
        finalEventCount:
          type: integer
        liveEventCount:
          type: integer
        teamCount:
          type: integer
        myTeamId:
          type: string
          format: uuid
          nullable: true
          description: The caller's roster team.
        shareUrl:
          type: string
          description: The public standings page.
    SeriesPage:
      type: object
      required: [series, nextCursor]
      properties:
        series:
          type: array
          items:
            $ref: '#/components/schemas/Series'
        nextCursor:
          type: string
          nullable: true
    Standings:
      type: object
      required: [seriesId, version, updatedAt, events, results]
      properties:
        seriesId:
          type: string
          format: uuid
        version:
          type: integer
          format: int64
          description: Increases with every change to the series or its events.
        updatedAt:
          type: string
          format: date-time
        events:
          type: array
          description: The live and final events, earliest first.
          items:
            $ref: '#/components/schemas/StandingsEvent'
        results:
          type: array
          description: Teams with an entry or an adjustment, by place. Guests are left out.
          items:
            $ref: '#/components/schemas/Standing'
    StandingsEvent:
      type: object
      required: [id, name, date, status]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/TournamentStatus'
    Standing:
      type: object
      required: [teamId, teamName, place, isTied, previousPlace, points, totalLb, winCount, adjustment, scores]
      properties:
        teamId:
          type: string
          format: uuid
        teamName:
          type: string
        place:
          type: integer
        isTied:
          type: boolean
        previousPlace:
          type: integer
          nullable: true
          description: The place before the latest event.
        points:
          type: integer
          description: The scores that are not dropped plus the adjustment.
        totalLb:
          type: number
          format: double
          description: The net weight of all events.
        winCount:
          type: integer
        adjustment:
          nullable: true
          allOf: [{$ref: '#/components/schemas/PointsAdjustment'}]
        scores:
          type: array
          description: One for each of `events`, in the same order.
          items:
            $ref: '#/components/schemas/EventScore'
    EventScore:
      type: object
      required: [points, isDropped]
      properties:
        points:
          type: integer
          nullable: true
          description: Null when the team was not entered.
        isDropped:
          type: boolean
    PointsAdjustment:
      type: object
      required: [points, reason]
      properties:
        points:
          type: integer
          minimum: -10000
          maximum: 10000
        reason:
          type: string
          minLength: 1
          maxLength: 60
    Roster:
      type: object
      required: [teams]
      properties:
        teams:
          type: array
          items:
            $ref: '#/components/schemas/RosterTeam'
    RosterTeam:
      type: object
      required: [id, name, userId, isGuest, adjustment, entryCount]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        userId:
          type: string
          format: uuid
          nullable: true
        isGuest:
          type: boolean
        adjustment:
          nullable: true
          allOf: [{$ref: '#/components/schemas/PointsAdjustment'}]
        entryCount:
          type: integer
          description: Entries in published events.
    RosterTeamInput:
      type: object
      required: [name, isGuest, adjustment]
      properties:
        name:
          $ref: '#/components/schemas/TeamName'
        isGuest:
          type: boolean
        adjustment:
          nullable: true
          allOf: [{$ref: '#/components/schemas/PointsAdjustment'}]
    RosterAddition:
      type: object
      required: [names]
      properties:
        names:
          type: array
          minItems: 1
          maxItems: 1000
          items:
            $ref: '#/components/schemas/TeamName'
    RosterMerge:
      type: object
      required: [targetTeamId]
      properties:
        targetTeamId:
          type: string
          format: uuid
          description: The team that remains.
    RosterPaste:
      type: object
      required: [text]
      properties:
        text:
          type: string
          maxLength: 200000
    RosterPreview:
      type: object
      required: [teams, skippedLines]
      properties:
        teams:
          type: array
          items:
            $ref: '#/components/schemas/RosterPreviewTeam'
        skippedLines:
          type: array
          items:
            $ref: '#/components/schemas/SkippedLine'
    RosterPreviewTeam:
      type: object
      required: [name, isOnRoster]
      properties:
        name:
          type: string
        isOnRoster:
          type: boolean
    SkippedLine:
      type: object
      required: [lineNumber, text, reason]
      properties:
        lineNumber:
          type: integer
        text:
          type: string
        reason:
          type: string
          example: Header row
    ReactionKind:
      type: string
      enum: [like, fire, wow]
    ReactionInput:
      type: object
      required: [kind]
      properties:
        kind:
          $ref: '#/components/schemas/ReactionKind'
    ReactionCounts:
      type: object
      required: [like, fire, wow]
      properties:
        like:
          type: integer
        fire:
          type: integer
        wow:
          type: integer
    Post:
      type: object
      description: A shared catch. It names the water and never a spot, notes or coordinates.
      required: [id, angler, waterId, waterName, species, weightLb, lengthIn, bait, photoUrl, caughtAt, reactionCounts, ownReaction]
      properties:
        id:
          type: string
          format: uuid
          description: The id of the catch.
        angler:
          $ref: '#/components/schemas/Angler'
        waterId:
          type: string
          nullable: true
        waterName:
          type: string
          nullable: true
        species:
          type: string
        weightLb:
          type: number
          format: double
          nullable: true
        lengthIn:
          type: number
          format: double
          nullable: true
        bait:
          type: string
          nullable: true
        photoUrl:
          type: string
          nullable: true
          description: Relative to the API's base URL.
        caughtAt:
          type: string
          format: date-time
        reactionCounts:
          $ref: '#/components/schemas/ReactionCounts'
        ownReaction:
          nullable: true
          allOf: [{$ref: '#/components/schemas/ReactionKind'}]
    PostPage:
      type: object
      required: [posts, nextCursor]
      properties:
        posts:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          type: string
          nullable: true
    ListedAngler:
      type: object
      required: [angler]
      properties:
        angler:
          $ref: '#/components/schemas/Angler'
        waterName:
          type: string
          description: 'In a suggestion, the water that the two have in common.'
    AnglerList:
      type: object
      required: [anglers]
      properties:
        anglers:
          type: array
          items:
            $ref: '#/components/schemas/ListedAngler'
    AnglerProfile:
      type: object
      required: [angler, joinedAt, followerCount, postCount, heaviestPostLb]
      properties:
        angler:
          $ref: '#/components/schemas/Angler'
        joinedAt:
          type: string
          format: date-time
        followerCount:
          type: integer
        postCount:
          type: integer
        heaviestPostLb:
          type: number
          format: double
          nullable: true
    ReportReason:
      type: string
      enum: [spam, offensive, harassment, other]
    ReportInput:
      type: object
      required: [anglerId, reason, details]
      properties:
        anglerId:
          type: string
          format: uuid
        catchId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        details:
          type: string
          maxLength: 500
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
        name:
          type: string
          minLength: 1
          maxLength: 60
        waterId:
          type: string
          minLength: 1
          maxLength: 64
        seriesId:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
          description: The day of `startAt` in the water's time zone.
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        format:
          $ref: '#/components/schemas/TournamentFormat'
        maxFish:
          type: integer
          minimum: 1
          maximum: 10
        bigFishBonus:
          type: integer
          minimum: 0
          maximum: 100
          description: 5 when omitted.
        rulesText:
          type: string
          maxLength: 5000
        clubRules:
          description: Null or omitted inherits the series' rules, or the defaults outside a series.
          nullable: true
          allOf: [{$ref: '#/components/schemas/ClubRules'}]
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
        id:
          type: string
          format: uuid
        hostId:
          type: string
          format: uuid
          nullable: true
          description: Null after the host's account is deleted.
        hostName:
          type: string
          description: '"Former host" when `hostId` is null.'
        seriesId:
          type: string
          format: uuid
          nullable: true
        seriesName:
          type: string
          nullable: true
        name:
          type: string
        waterId:
          type: string
        water:
          $ref: '#/components/schemas/WaterSummary'
        date:
          type: string
          format: date
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        format:
          $ref: '#/components/schemas/TournamentFormat'
        maxFish:
          type: integer
        bigFishBonus:
          type: integer
        status:
          $ref: '#/components/schemas/TournamentStatus'
        rulesText:
          type: string
        clubRules:
          $ref: '#/components/schemas/ClubRules'
        inheritsClubRules:
          type: boolean
          description: Whether `clubRules` are the series' or the defaults.
        ruleSentences:
          type: array
          description: The scoring rules in plain sentences.
          items:
            type: string
        entrantCount:
          type: integer
        myEntrantId:
          type: string
          format: uuid
          nullable: true
          description: The caller's entry.
        shareUrl:
          type: string
          description: The public scoreboard page.
    TournamentPage:
      type: object
      required: [tournaments, liveCount, nextCursor]
      properties:
        tournaments:
          type: array
          items:
            $ref: '#/components/schemas/Tournament'
        liveCount:
          type: integer
          description: 'All live tournaments, whatever the filters.'
        nextCursor:
          type: string
          nullable: true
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
      required: [allowsBags, allowsPenalties, deadFishPenaltyLb, tieBreaks, pointsTable, noCatchMode, noCatchPoints]
      properties:
        allowsBags:
          type: boolean
          example: false
          description: Whether the scoring panel offers bag entry.
        allowsPenalties:
          type: boolean
          example: false
          description: Whether the scoring panel offers dead fish, deductions and disqualification.
        deadFishPenaltyLb:
          type: number
          format: double
          minimum: 0
          maximum: 10
          example: 0
        tieBreaks:
          type: array
          maxItems: 3
          uniqueItems: true
          example: []
          items:
            $ref: '#/components/schemas/TieBreak'
        pointsTable:
          type: array
          description: Points from 1st place down. Each later place earns one fewer, with a minimum of 1.
          minItems: 1
          maxItems: 200
          example: [151, 149]
          items:
            type: integer
            minimum: 1
            maximum: 10000
        noCatchMode:
          $ref: '#/components/schemas/NoCatchMode'
        noCatchPoints:
          type: integer
          minimum: 0
          maximum: 10000
          example: 0
    Scoreboard:
      type: object
      required: [tournamentId, version, status, updatedAt, weighedCount, bigFish, results]
      properties:
        tournamentId:
          type: string
          format: uuid
        version:
          type: integer
          format: int64
          description: Increases with every change to the tournament.
        status:
          $ref: '#/components/schemas/TournamentStatus'
        updatedAt:
          type: string
          format: date-time
        weighedCount:
          type: integer
          description: The results whose status is not `pending`.
        bigFish:
          nullable: true
          allOf: [{$ref: '#/components/schemas/BigFish'}]
        results:
          type: array
          description: Every entrant, by place and then by team name.
          items:
            $ref: '#/components/schemas/Result'
    BigFish:
      type: object
      required: [entrantId, teamName, weightLb, bonusPoints]
      properties:
        entrantId:
          type: string
          format: uuid
        teamName:
          type: string
        weightLb:
          type: number
          format: double
        bonusPoints:
          type: integer
    Result:
      type: object
      required: [entrantId, teamName, isGuest, status, place, isTied, fishCount, penaltyLb, totalLb, points]
      properties:
        entrantId:
          type: string
          format: uuid
        teamName:
          type: string
        isGuest:
          type: boolean
        status:
          $ref: '#/components/schemas/EntrantStatus'
        place:
          type: integer
        isTied:
          type: boolean
        fishCount:
          type: integer
          description: Counted fish; culled ones are left out.
        penaltyLb:
          type: number
          format: double
        totalLb:
          type: number
          format: double
          description: Net of penalties; 0 means no fish.
        points:
          type: integer
          description: Includes the big fish bonus.
    WaterType:
      type: string
      enum: [lake, river, bay, inlet, ocean]
    WaterSummary:
      type: object
      required: [id, name, type, state, lat, lon]
      properties:
        id:
          type: string
          example: gnis-1388620
        name:
          type: string
        type:
          $ref: '#/components/schemas/WaterType'
        state:
          type: string
          description: Two-letter postal code.
        lat:
          $ref: '#/components/schemas/Latitude'
        lon:
          $ref: '#/components/schemas/Longitude'
    Water:
      type: object
      required: [id, name, type, state, county, lat, lon, parentId, gaugeSiteId, tideStationId]
      properties:
        id:
          type: string
          example: gnis-1388620
        name:
          type: string
        type:
          $ref: '#/components/schemas/WaterType'
        state:
          type: string
          description: Two-letter postal code.
        county:
          type: string
          nullable: true
          description: 'The name without "County", "Parish" or "Borough".'
        lat:
          $ref: '#/components/schemas/Latitude'
        lon:
          $ref: '#/components/schemas/Longitude'
        parentId:
          type: string
          nullable: true
          description: The water of which this one is a reach.
        gaugeSiteId:
          type: string
          nullable: true
          description: The USGS gauge that defines this reach.
        tideStationId:
          type: string
          nullable: true
          description: The CO-OPS station that defines this reach.
        alias:
          type: string
          description: A former or popular name; present on a few waters.
          example: Lake Ontario
        distanceKm:
          type: number
          format: double
          description: Present only in a search by coordinate.
    WaterList:
      type: object
      required: [waters]
      properties:
        waters:
          type: array
          items:
            $ref: '#/components/schemas/Water'
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    WaterId:
      name: id
      in: path
      required: true
      schema:
        type: string
        maxLength: 64
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 200
    Limit:
      name: limit
      in: query
      description: Page size; 30 when omitted.
      schema:
        type: integer
        minimum: 1
        maximum: 100
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A request that repeats a key receives the first successful response and changes nothing.
      schema:
        type: string
        format: uuid
    ConditionsBlockFilter:
      name: block
      in: query
      description: The only block to load; all three when omitted.
      schema:
        $ref: '#/components/schemas/ConditionsBlock'
    DeletionTime:
      name: updatedAt
      in: query
      description: When the deletion was made on the device; now when omitted.
      schema:
        type: string
        format: date-time
    DeletedAt:
      name: deletedAt
      in: query
      description: When the user deleted the record; now when omitted. A record edited later is kept, with 409.
      schema:
        type: string
        format: date-time
    West:
      name: west
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/Longitude'
    South:
      name: south
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/Latitude'
    East:
      name: east
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/Longitude'
    North:
      name: north
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/Latitude'
    Zoom:
      name: zoom
      in: query
      required: true
      description: Web Mercator zoom with 512-point tiles. It is lowered if the box would exceed 2,560 points at that zoom.
      schema:
        type: integer
        minimum: 0
        maximum: 22
    NameQuery:
      name: q
      in: query
      description: Text that the name contains, ignoring case.
      schema:
        type: string
        maxLength: 100
    Mine:
      name: mine
      in: query
      description: Keeps only what the caller hosts or has entered.
      schema:
        type: boolean
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
