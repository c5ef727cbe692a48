openapi: 3.0.3
info:
  title: Matspot API
  version: 1.0.0
  description: |
    Session and event times carry their gym's UTC offset. Optional text is an empty string, and
    other absent values are omitted. Every response has an `X-Server-Time` header (RFC 3339).

    A guardian acts for a child profile by sending its id in the `X-Profile-Id` header. Any other
    user's id gets 403 `invalid_profile`. Operations tagged auth, account, family and
    notifications always apply to the account.

    `GET /ws` upgrades to a WebSocket. The client's first frame is a `RealtimeAuthentication`;
    every server frame is a `RealtimeMessage`.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [health]
      summary: Reports that the process is running.
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Reports that the database is reachable.
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Creates an account with an unverified email.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuthResult' } }
        default: { $ref: '#/components/responses/Failure' }

  /auth/login:
    post:
      operationId: logIn
      tags: [auth]
      summary: Issues an auth token for an email and password.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LogInRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuthResult' } }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code/request:
    post:
      operationId: requestLoginCode
      tags: [auth]
      summary: Emails a login code, whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LoginCodeRequest' } }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code/verify:
    post:
      operationId: verifyLoginCode
      tags: [auth]
      summary: Verifies the email and issues an auth token, creating the account if needed.
      security: [{}, { bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/EmailCodeRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuthResult' } }
        default: { $ref: '#/components/responses/Failure' }

  /auth/renew:
    post:
      operationId: renewAuthToken
      tags: [auth]
      summary: Extends the caller's auth token to 90 days from now.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuthResult' } }
        default: { $ref: '#/components/responses/Failure' }

  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      summary: Revokes the caller's auth token and its push token.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getAccount
      tags: [account]
      summary: Returns the caller's account.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/User' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Changes the given account fields.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateAccountRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/User' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Disables the account at once and schedules its erasure.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /me/password:
    put:
      operationId: changePassword
      tags: [account]
      summary: Sets the password and revokes all other auth tokens.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /me/email/request:
    post:
      operationId: requestEmailChange
      tags: [account]
      summary: Emails a code to the new address.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/EmailChangeRequest' } }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Failure' }

  /me/email/verify:
    post:
      operationId: confirmEmailChange
      tags: [account]
      summary: Replaces the email with the address that received the code.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/EmailCodeRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/User' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/photo:
    put:
      operationId: uploadUserPhoto
      tags: [account]
      summary: Replaces the caller's photo.
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Photo' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteUserPhoto
      tags: [account]
      summary: Deletes the caller's photo.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /me/export:
    get:
      operationId: exportAccountData
      tags: [account]
      summary: Returns all of the caller's personal data.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AccountExport' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/children:
    get:
      operationId: listChildProfiles
      tags: [family]
      summary: Lists the caller's child profiles.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ChildProfileList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createChildProfile
      tags: [family]
      summary: Adds a child profile, at most 10. Requires a verified email.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChildProfileRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/ChildProfile' } }
        default: { $ref: '#/components/responses/Failure' }

  /children/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    patch:
      operationId: updateChildProfile
      tags: [family]
      summary: Renames a child profile. Guardian only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ChildProfileRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ChildProfile' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteChildProfile
      tags: [family]
      summary: Disables a child profile at once and schedules its erasure. Guardian only.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /children/{id}/photo:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: uploadChildPhoto
      tags: [family]
      summary: Replaces a child profile's photo. Guardian only.
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Photo' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteChildPhoto
      tags: [family]
      summary: Deletes a child profile's photo. Guardian only.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [notifications]
      summary: Assigns a native device token to the caller.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PushTokenRequest' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePushToken
      tags: [notifications]
      summary: Deletes the device token that the caller's auth token registered.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /me/notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: Lists the inbox, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Marks notifications as read.
      requestBody:
        required: true
        content:
          application/json:
            { schema: { $ref: '#/components/schemas/MarkNotificationsReadRequest' } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /me/memberships:
    get:
      operationId: listMyMemberships
      tags: [memberships]
      summary: Lists the caller's active and pending memberships.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MembershipList' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/bookings:
    get:
      operationId: listMyBookings
      tags: [bookings]
      summary: Lists the sessions that the caller booked or waitlisted, across gyms.
      parameters:
        - $ref: '#/components/parameters/Period'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionPage' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/recurring-bookings:
    get:
      operationId: listRecurringBookings
      tags: [recurring-bookings]
      summary: Lists the caller's recurring bookings across gyms, by weekday and start time.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RecurringBookingList' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/suggested-session:
    get:
      operationId: getSuggestedSession
      tags: [sessions]
      summary: Returns the next unbooked session of a template attended twice in the last 4 weeks.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SuggestedSession' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/teaching-sessions:
    get:
      operationId: listTeachingSessions
      tags: [attendance]
      summary: Lists the caller's sessions as instructor whose marking window has not closed.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionPage' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/progress:
    get:
      operationId: getProgress
      tags: [progress]
      summary: Returns the caller's training figures across gyms.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Progress' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/attendance:
    get:
      operationId: listAttendedSessions
      tags: [progress]
      summary: Lists the sessions that the caller attended, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AttendedSessionPage' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/events:
    get:
      operationId: listMyEvents
      tags: [events]
      summary: Lists the unfinished events that the caller signed up for.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/EventPage' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms:
    get:
      operationId: getGymDirectory
      tags: [gyms]
      summary: Returns all listed gyms, or those of one country.
      parameters:
        - { name: country_code, in: query, schema: { $ref: '#/components/schemas/CountryCode' } }
        - { name: If-None-Match, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: OK
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json: { schema: { $ref: '#/components/schemas/GymDirectory' } }
        '304': { description: The directory matches If-None-Match. }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createGym
      tags: [gyms]
      summary: Creates an unlisted gym with the caller as its admin.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateGymRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Gym' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getGym
      tags: [gyms]
      summary: Returns a listed gym, or an unlisted one to its members.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Gym' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateGym
      tags: [gyms]
      summary: Changes the given gym fields. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateGymRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Gym' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/close:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: closeGym
      tags: [gyms]
      summary: Cancels future sessions and events and ends all memberships. Admin only.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/photo:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: uploadGymPhoto
      tags: [gyms]
      summary: Replaces the gym's photo. Admin only.
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Photo' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteGymPhoto
      tags: [gyms]
      summary: Deletes the gym's photo. Admin only.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/overview:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getGymOverview
      tags: [gyms]
      summary: Returns the counts shown in Manage. Admin only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/GymOverview' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/invite-codes:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listInviteCodes
      tags: [invite-codes]
      summary: Lists invite codes, newest first. Admin only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/InviteCodePage' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createInviteCode
      tags: [invite-codes]
      summary: Generates an invite code. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateInviteCodeRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/InviteCode' } }
        default: { $ref: '#/components/responses/Failure' }

  /invite-codes/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: revokeInviteCode
      tags: [invite-codes]
      summary: Revokes an invite code. Admin only.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /invite-codes/redeem:
    post:
      operationId: redeemInviteCode
      tags: [invite-codes]
      summary: Makes the caller an active member of the code's gym.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RedeemInviteCodeRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Membership' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/join-requests:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: createJoinRequest
      tags: [memberships]
      summary: Creates a pending membership.
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Membership' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/members:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listMembers
      tags: [memberships]
      summary: Lists members by name. Staff only; pending members for admins only.
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/MemberStateFilter' } }
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MemberPage' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/instructors:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listInstructors
      tags: [memberships]
      summary: Lists active trainers and admins. Staff only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/InstructorList' } }
        default: { $ref: '#/components/responses/Failure' }

  /memberships/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getMember
      tags: [memberships]
      summary: Returns one member. Staff only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Member' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateMembership
      tags: [memberships]
      summary: Approves or rejects a join request, or changes a role. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateMembershipRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Member' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: endMembership
      tags: [memberships]
      summary: Leaves a gym or withdraws a join request, or removes a member as admin.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/class-templates:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listClassTemplates
      tags: [class-templates]
      summary: Lists class templates by weekday and start time. Admin only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ClassTemplateList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createClassTemplate
      tags: [class-templates]
      summary: Creates a class template and 4 weeks of sessions. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateClassTemplateRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/ClassTemplate' } }
        default: { $ref: '#/components/responses/Failure' }

  /class-templates/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    patch:
      operationId: updateClassTemplate
      tags: [class-templates]
      summary: Changes the given fields on a template and its future sessions. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateClassTemplateRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UpdatedClassTemplate' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteClassTemplate
      tags: [class-templates]
      summary: Deletes a template and cancels its future sessions. Admin only.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /class-templates/{id}/preview:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: previewClassTemplateUpdate
      tags: [class-templates]
      summary: Returns the effect of an update without saving it. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateClassTemplateRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ClassTemplateUpdateEffect' } }
        default: { $ref: '#/components/responses/Failure' }

  /class-templates/{id}/recurring-booking:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: createRecurringBooking
      tags: [recurring-bookings]
      summary: Books every session of a template for the caller. Idempotent.
      responses:
        '200':
          description: The template's future sessions, each with the caller's booking.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionList' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRecurringBooking
      tags: [recurring-bookings]
      summary: Ends the caller's recurring booking. Idempotent.
      parameters:
        - name: cancel_bookings
          in: query
          description: Also cancels the caller's bookings in the template's future sessions.
          schema: { type: boolean, default: false }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/closures:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listGymClosures
      tags: [closures]
      summary: Lists current and future closures, earliest first. Admin only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/GymClosureList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createGymClosure
      tags: [closures]
      summary: Cancels the sessions of up to 366 days, including ones generated later. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateGymClosureRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/GymClosure' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/closures/preview:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: previewGymClosure
      tags: [closures]
      summary: Returns the effect of a closure without saving it. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PreviewGymClosureRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/GymClosureEffect' } }
        default: { $ref: '#/components/responses/Failure' }

  /closures/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: deleteGymClosure
      tags: [closures]
      summary: Deletes a closure and restores its future sessions. Admin only.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/sessions:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getSchedule
      tags: [sessions]
      summary: Lists sessions between two inclusive gym-local dates, at most 62 days.
      parameters:
        - { name: from_date, in: query, required: true, schema: { type: string, format: date } }
        - { name: to_date, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Schedule' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createSession
      tags: [sessions]
      summary: Creates a session without a template. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateSessionRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/unassigned-sessions:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listUnassignedSessions
      tags: [sessions]
      summary: Lists future sessions without an instructor. Admin only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionPage' } }
        default: { $ref: '#/components/responses/Failure' }

  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getSession
      tags: [sessions]
      summary: Returns a session with the caller's booking.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateSession
      tags: [sessions]
      summary: Changes the given fields as admin, or only instructor_id as the instructor.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateSessionRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }

  /sessions/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: cancelSession
      tags: [sessions]
      summary: Cancels a session and its bookings. Admin only.
      requestBody:
        content:
          application/json: { schema: { $ref: '#/components/schemas/CancelSessionRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }

  /sessions/{id}/bookings:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listSessionBookings
      tags: [bookings]
      summary: Lists booked members, then the waitlist in order. Instructor or admin only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SessionBookingList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: bookSession
      tags: [bookings]
      summary: Books the caller. Idempotent; 409 full when no capacity is available.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }

  /sessions/{id}/member-bookings:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: bookSessionForMember
      tags: [bookings]
      summary: Books another member. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/BookMemberRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }

  /bookings/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: cancelBooking
      tags: [bookings]
      summary: Cancels the caller's booking, or a member's as admin. Idempotent.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }

  /sessions/{id}/waitlist:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: joinWaitlist
      tags: [bookings]
      summary: Waitlists the caller. Idempotent; 409 not_full when capacity is available.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: leaveWaitlist
      tags: [bookings]
      summary: Leaves the waitlist. Idempotent; 409 already_booked after a promotion.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Session' } }
        default: { $ref: '#/components/responses/Failure' }

  /sessions/{id}/roster:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getRoster
      tags: [attendance]
      summary: Lists booked members and walk-ins. Instructor or admin only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Roster' } }
        default: { $ref: '#/components/responses/Failure' }

  /sessions/{id}/attendance:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: submitAttendanceMarks
      tags: [attendance]
      summary: Applies attendance marks, each with its own result. Instructor or admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AttendanceMarksRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AttendanceMarkResultList' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/events:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listGymEvents
      tags: [events]
      summary: Lists a gym's events. Non-members receive only the open ones.
      parameters:
        - $ref: '#/components/parameters/Period'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/EventPage' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createEvent
      tags: [events]
      summary: Creates an event. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CreateEventRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/Failure' }

  /open-events:
    get:
      operationId: listOpenEvents
      tags: [events]
      summary: Lists all open events of the next 180 days.
      description: The list is the same for every caller. /me/events has the caller's signups.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/OpenEventList' } }
        default: { $ref: '#/components/responses/Failure' }

  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getEvent
      tags: [events]
      summary: Returns an open event, or a members-only one to its gym's members.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateEvent
      tags: [events]
      summary: Changes the given event fields. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UpdateEventRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/Failure' }

  /events/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: cancelEvent
      tags: [events]
      summary: Cancels an event. Admin only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/Failure' }

  /events/{id}/signup:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: signUpForEvent
      tags: [events]
      summary: Signs the caller up. Idempotent; 409 full when no capacity is available.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: withdrawFromEvent
      tags: [events]
      summary: Withdraws the caller's event signup. Idempotent.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/Failure' }

  /events/{id}/attendees:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listEventAttendees
      tags: [events]
      summary: Lists signed-up users by name. Staff only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/EventAttendeePage' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/announcements:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listAnnouncements
      tags: [announcements]
      summary: Lists the announcements sent at a gym, newest first. Admin only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AnnouncementPage' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: sendGymAnnouncement
      tags: [announcements]
      summary: Notifies the gym's active members. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AnnouncementRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Announcement' } }
        default: { $ref: '#/components/responses/Failure' }

  /events/{id}/announcements:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: sendEventAnnouncement
      tags: [announcements]
      summary: Notifies the event's attendees. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AnnouncementRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Announcement' } }
        default: { $ref: '#/components/responses/Failure' }

  /sessions/{id}/announcements:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: sendSessionAnnouncement
      tags: [announcements]
      summary: Notifies the booked and waitlisted members. Instructor or admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AnnouncementRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Announcement' } }
        default: { $ref: '#/components/responses/Failure' }

  /memberships/{id}/progress:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getMemberProgress
      tags: [progress]
      summary: Returns a member's training figures at this gym. Staff only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Progress' } }
        default: { $ref: '#/components/responses/Failure' }

  /memberships/{id}/attendance:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listMemberAttendedSessions
      tags: [progress]
      summary: Lists the sessions that a member attended at this gym, newest first. Staff only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AttendedSessionPage' } }
        default: { $ref: '#/components/responses/Failure' }

  /memberships/{id}/ranks:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listMemberRanks
      tags: [ranks]
      summary: Lists a member's ranks at this gym. Staff only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MemberRankList' } }
        default: { $ref: '#/components/responses/Failure' }

  /me/ranks:
    get:
      operationId: listMyRanks
      tags: [ranks]
      summary: Lists the caller's ranks across gyms, most recently awarded first.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MemberRankList' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/rank-systems:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listRankSystems
      tags: [ranks]
      summary: Lists a gym's rank systems with its rank settings. Staff only.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RankSystemList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createRankSystem
      tags: [ranks]
      summary: Creates a rank system. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RankSystemRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/RankSystem' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/rank-settings:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateRankSettings
      tags: [ranks]
      summary: Replaces a gym's rank settings. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RankSettings' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/grading-candidates:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listGradingCandidates
      tags: [ranks]
      summary: Lists the members who meet both requirements of their next step, by name. Staff only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/GradingCandidatePage' } }
        default: { $ref: '#/components/responses/Failure' }

  /rank-systems/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: replaceRankSystem
      tags: [ranks]
      summary: Replaces a rank system and deletes the omitted ranks. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RankSystemRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RankSystem' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRankSystem
      tags: [ranks]
      summary: Deletes a rank system that has no awards. Admin only.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /rank-systems/{id}/awards:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: awardRanks
      tags: [ranks]
      summary: Awards steps to members and notifies them. Staff only; to oneself, admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AwardRanksRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /rank-systems/{id}/existing-ranks:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: setExistingRank
      tags: [ranks]
      summary: Records a step that a member already holds, without a notification. Admin only.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ExistingRankRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /rank-awards/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: deleteRankAward
      tags: [ranks]
      summary: Undoes an award. Admin only.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/insights:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getGymInsights
      tags: [insights]
      summary: Returns attendance and booking figures, by default for 12 weeks. Admin only.
      parameters:
        - $ref: '#/components/parameters/WeekCount'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/GymInsights' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/inactive-members:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listInactiveMembers
      tags: [insights]
      summary: Lists regulars last seen 14 to 90 days ago, most recently seen first. Admin only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/InactiveMemberPage' } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/exports/members:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: exportMembers
      tags: [insights]
      summary: Streams the active members as CSV in the caller's language. Admin only.
      responses:
        '200':
          description: OK
          content:
            text/csv: { schema: { type: string } }
        default: { $ref: '#/components/responses/Failure' }

  /gyms/{id}/exports/attendance:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: exportAttendance
      tags: [insights]
      summary: Streams attendance marks, by default all, as CSV in the caller's language. Admin only.
      parameters:
        - $ref: '#/components/parameters/WeekCount'
      responses:
        '200':
          description: OK
          content:
            text/csv: { schema: { type: string } }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The next_cursor of the previous page.
      schema: { type: string, maxLength: 1000 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
    WeekCount:
      name: week_count
      in: query
      description: A period of gym-local weeks, the last of which is the current one.
      schema: { type: integer, minimum: 1, maximum: 52 }
    Period:
      name: period
      in: query
      description: upcoming (default) lists unfinished items, earliest first; past lists the rest, latest first.
      schema: { $ref: '#/components/schemas/ListPeriod' }

  responses:
    Failure:
      description: RFC 9457 problem details.
      content:
        application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } }

  schemas:
    # Errors

    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field:
          type: string
          description: The JSON property or parameter name.
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        detail: { type: string }
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - out_of_range
        - in_past
        - before_start
        - unknown_field
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - malformed_request
        - payload_too_large
        - unauthenticated
        - forbidden
        - not_found
        - rate_limited
        - internal_error
        - service_unavailable
        - invalid_credentials
        - invalid_login_code
        - incorrect_password
        - email_taken
        - email_not_verified
        - member_email_not_verified
        - last_admin
        - not_member
        - already_member
        - request_pending
        - membership_state_conflict
        - invalid_invite_code
        - invalid_photo
        - photo_too_large
        - gym_limit_reached
        - template_limit_reached
        - child_limit_reached
        - child_must_be_student
        - invalid_profile
        - full
        - not_full
        - already_booked
        - session_started
        - session_cancelled
        - capacity_below_booked
        - closure_overlap
        - recurring_booking_disabled
        - recurring_booking_share_reached
        - rank_in_use
        - higher_rank_held
        - rank_system_limit_reached
        - event_started
        - event_cancelled

    # Shared values

    Name: { type: string, minLength: 1, maxLength: 100, x-single-line: true }
    ShortText: { type: string, maxLength: 100, x-single-line: true }
    LongText: { type: string, maxLength: 5000 }
    Email: { type: string, format: email, maxLength: 254, x-go-type: string }
    Password:
      {
        type: string,
        format: password,
        minLength: 8,
        maxLength: 72,
        description: At most 72 bytes of UTF-8.,
      }
    CountryCode: { type: string, pattern: '^[A-Za-z]{2}$' }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    LocalTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    Weekday: { type: integer, minimum: 1, maximum: 7, description: 1 is Monday. }
    DurationMinutes: { type: integer, minimum: 5, maximum: 720 }
    SessionCapacity: { type: integer, minimum: 1, maximum: 500 }
    PhotoPath: { type: string, description: A path relative to the API address. }
    GuardianName: { type: string, description: Present for a child profile only. }
    Language:
      type: string
      enum: [en, de, pt-BR]
    ListPeriod:
      type: string
      enum: [upcoming, past]
    PhotoUpload:
      type: object
      description: A JPEG, PNG or WebP of at most 10 MB and 50 megapixels.
      required: [photo]
      properties:
        photo: { type: string, format: binary }
    Photo:
      type: object
      required: [photo_url]
      properties:
        photo_url: { $ref: '#/components/schemas/PhotoPath' }

    # Accounts

    User:
      type: object
      required:
        - id
        - email
        - display_name
        - is_email_verified
        - has_password
        - language
        - muted_notification_categories
        - reminder_lead_min
        - created_at
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        display_name:
          type: string
          description: Empty after a first sign-in by login code.
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
        is_email_verified: { type: boolean }
        has_password: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        reminder_lead_min: { $ref: '#/components/schemas/ReminderLeadMinutes' }
        muted_notification_categories:
          { type: array, items: { $ref: '#/components/schemas/NotificationCategory' } }
        created_at: { type: string, format: date-time }
    AuthResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        was_password_cleared:
          type: boolean
          description: True when this verification cleared the password of an unverified account.
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [email, password, display_name]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        display_name: { $ref: '#/components/schemas/Name' }
        language: { $ref: '#/components/schemas/Language' }
    LogInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, format: password, minLength: 1, maxLength: 1000 }
    LoginCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { $ref: '#/components/schemas/Language' }
    EmailChangeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    EmailCodeRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 6, maxLength: 20 }
    UpdateAccountRequest:
      type: object
      additionalProperties: false
      properties:
        display_name: { $ref: '#/components/schemas/Name' }
        language: { $ref: '#/components/schemas/Language' }
        reminder_lead_min: { $ref: '#/components/schemas/ReminderLeadMinutes' }
        muted_notification_categories:
          {
            type: array,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/NotificationCategory' },
          }
    ChangePasswordRequest:
      type: object
      description: current_password is optional for 10 minutes after a sign-in by login code.
      additionalProperties: false
      required: [new_password]
      properties:
        current_password: { type: string, format: password, maxLength: 1000 }
        new_password: { $ref: '#/components/schemas/Password' }
    AccountExport: { type: object, additionalProperties: true }

    # Families

    ChildProfile:
      type: object
      required: [id, display_name]
      properties:
        id: { type: string, format: uuid }
        display_name: { type: string }
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
    ChildProfileList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChildProfile' } }
    ChildProfileRequest:
      type: object
      additionalProperties: false
      required: [display_name]
      properties:
        display_name: { $ref: '#/components/schemas/Name' }

    # Gyms

    Disciplines:
      { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/Name' } }
    Gym:
      type: object
      required:
        - id
        - name
        - description
        - phone
        - website
        - address
        - city
        - country_code
        - lat
        - lng
        - timezone
        - utc_offset_min
        - disciplines
        - is_listed
        - recurring_booking_share_percent
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        phone: { type: string }
        website: { type: string }
        address: { type: string }
        city: { type: string }
        country_code: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        timezone: { type: string }
        utc_offset_min:
          type: integer
          description: The current offset of timezone from UTC.
        disciplines: { type: array, items: { type: string } }
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
        is_listed: { type: boolean }
        recurring_booking_share_percent: { $ref: '#/components/schemas/RecurringBookingShare' }
    CreateGymRequest:
      type: object
      additionalProperties: false
      required: [name, address, city, country_code, lat, lng, timezone, disciplines]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/LongText' }
        phone: { type: string, maxLength: 40 }
        website: { type: string, maxLength: 200 }
        address: { type: string, minLength: 1, maxLength: 200 }
        city: { $ref: '#/components/schemas/Name' }
        country_code: { $ref: '#/components/schemas/CountryCode' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        timezone: { type: string, minLength: 1, maxLength: 64 }
        disciplines: { $ref: '#/components/schemas/Disciplines' }
    UpdateGymRequest:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/LongText' }
        phone: { type: string, maxLength: 40 }
        website: { type: string, maxLength: 200 }
        address: { type: string, minLength: 1, maxLength: 200 }
        city: { $ref: '#/components/schemas/Name' }
        country_code: { $ref: '#/components/schemas/CountryCode' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        timezone: { type: string, minLength: 1, maxLength: 64 }
        disciplines: { $ref: '#/components/schemas/Disciplines' }
        is_listed: { type: boolean }
        recurring_booking_share_percent: { $ref: '#/components/schemas/RecurringBookingShare' }
    DirectoryGym:
      type: object
      required: [id, name, city, country_code, lat, lng, disciplines]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        city: { type: string }
        country_code: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        disciplines: { type: array, items: { type: string } }
    GymDirectory:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DirectoryGym' } }
    GymOverview:
      type: object
      required:
        - pending_request_count
        - active_member_count
        - active_invite_code_count
        - class_template_count
        - unassigned_template_count
        - unassigned_session_count
        - upcoming_event_count
      properties:
        pending_request_count: { type: integer }
        active_member_count: { type: integer }
        active_invite_code_count: { type: integer }
        class_template_count: { type: integer }
        unassigned_template_count: { type: integer }
        unassigned_session_count: { type: integer }
        upcoming_event_count: { type: integer }

    # Memberships

    Role:
      type: string
      enum: [student, trainer, admin]
    MembershipState:
      type: string
      enum: [pending, active, rejected, removed]
    MemberStateFilter:
      type: string
      description: The default is active.
      enum: [active, pending]
    Membership:
      type: object
      description: A membership as its own user sees it.
      required: [id, gym_id, user_id, role, state, joined_at, is_last_admin, gym]
      properties:
        id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        state: { $ref: '#/components/schemas/MembershipState' }
        joined_at: { type: string, format: date-time }
        is_last_admin: { type: boolean }
        gym: { $ref: '#/components/schemas/Gym' }
    MembershipList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    Member:
      type: object
      description: A membership as the gym's staff see it.
      required: [id, gym_id, user_id, role, state, joined_at, display_name]
      properties:
        id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        state: { $ref: '#/components/schemas/MembershipState' }
        joined_at: { type: string, format: date-time }
        display_name: { type: string }
        guardian_name: { $ref: '#/components/schemas/GuardianName' }
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
        belts: { $ref: '#/components/schemas/Belts' }
        email:
          type: string
          description: Returned to admins only.
    MemberPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        next_cursor: { type: string }
    UpdateMembershipRequest:
      type: object
      additionalProperties: false
      properties:
        role: { $ref: '#/components/schemas/Role' }
        state: { $ref: '#/components/schemas/MembershipState' }
    Instructor:
      type: object
      required: [user_id, display_name]
      properties:
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
    InstructorList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Instructor' } }
    InviteCodeStatus:
      type: string
      enum: [active, revoked, expired, used_up]
    InviteCode:
      type: object
      description: Its printable page is served at /join/{code}.
      required: [id, gym_id, code, uses, revoked, status, created_at]
      properties:
        id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        code: { type: string }
        max_uses: { type: integer }
        uses: { type: integer }
        expires_at: { type: string, format: date-time }
        revoked: { type: boolean }
        status: { $ref: '#/components/schemas/InviteCodeStatus' }
        created_at: { type: string, format: date-time }
    InviteCodePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InviteCode' } }
        next_cursor: { type: string }
    CreateInviteCodeRequest:
      type: object
      additionalProperties: false
      properties:
        max_uses: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        expires_at: { type: string, format: date-time, nullable: true }
    RedeemInviteCodeRequest:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 40 }

    # Class templates

    ClassTemplate:
      type: object
      required:
        - id
        - gym_id
        - discipline
        - title
        - room
        - weekday
        - start_time
        - duration_min
        - capacity
        - upcoming_session_count
        - upcoming_user_count
      properties:
        id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        discipline: { type: string }
        title: { type: string }
        room: { type: string }
        weekday: { $ref: '#/components/schemas/Weekday' }
        start_time: { $ref: '#/components/schemas/LocalTime' }
        duration_min: { type: integer }
        capacity: { type: integer }
        instructor_id: { type: string, format: uuid }
        instructor_name: { type: string }
        first_date: { type: string, format: date }
        last_date: { type: string, format: date }
        upcoming_session_count: { type: integer }
        upcoming_user_count:
          type: integer
          description: Distinct users booked or waitlisted in the upcoming sessions.
    ClassTemplateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClassTemplate' } }
    CreateClassTemplateRequest:
      type: object
      additionalProperties: false
      required: [discipline, start_time, duration_min, capacity, weekday]
      properties:
        discipline: { $ref: '#/components/schemas/Name' }
        title: { $ref: '#/components/schemas/ShortText' }
        room: { $ref: '#/components/schemas/ShortText' }
        start_time: { $ref: '#/components/schemas/LocalTime' }
        duration_min: { $ref: '#/components/schemas/DurationMinutes' }
        capacity: { $ref: '#/components/schemas/SessionCapacity' }
        instructor_id: { type: string, format: uuid, nullable: true }
        weekday: { $ref: '#/components/schemas/Weekday' }
        first_date: { type: string, format: date, nullable: true }
        last_date: { type: string, format: date, nullable: true }
        additional_weekdays:
          type: array
          maxItems: 6
          items: { $ref: '#/components/schemas/Weekday' }
          description: Creates a copy of the template on each of these weekdays in the same transaction.
    UpdateClassTemplateRequest:
      type: object
      additionalProperties: false
      properties:
        discipline: { $ref: '#/components/schemas/Name' }
        title: { $ref: '#/components/schemas/ShortText' }
        room: { $ref: '#/components/schemas/ShortText' }
        start_time: { $ref: '#/components/schemas/LocalTime' }
        duration_min: { $ref: '#/components/schemas/DurationMinutes' }
        capacity: { $ref: '#/components/schemas/SessionCapacity' }
        instructor_id: { type: string, format: uuid, nullable: true }
        weekday: { $ref: '#/components/schemas/Weekday' }
        first_date: { type: string, format: date, nullable: true }
        last_date: { type: string, format: date, nullable: true }
    ClassTemplateUpdateEffect:
      type: object
      required:
        - changed_session_count
        - changed_user_count
        - cancelled_session_count
        - cancelled_user_count
        - over_capacity_session_count
      properties:
        changed_session_count: { type: integer }
        changed_user_count:
          type: integer
          description: Distinct users who keep a booking in a changed session.
        cancelled_session_count: { type: integer }
        cancelled_user_count:
          type: integer
          description: Distinct users who lose a booking in a cancelled session.
        over_capacity_session_count:
          type: integer
          description: Sessions that keep a higher capacity because booked_count exceeds the new one.
    UpdatedClassTemplate:
      allOf:
        - $ref: '#/components/schemas/ClassTemplate'
        - type: object
          required: [effect]
          properties:
            effect: { $ref: '#/components/schemas/ClassTemplateUpdateEffect' }

    # Sessions and bookings

    SessionState:
      type: string
      enum: [scheduled, cancelled, done]
    BookingState:
      type: string
      enum: [booked, cancelled, waitlisted, promoted_gone]
    Session:
      type: object
      required:
        - id
        - gym_id
        - gym_name
        - gym_address
        - gym_city
        - discipline
        - title
        - room
        - starts_at
        - ends_at
        - capacity
        - booked_count
        - waitlist_count
        - state
        - cancel_reason
      properties:
        id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        gym_name: { type: string }
        gym_address: { type: string }
        gym_city: { type: string }
        template_id: { type: string, format: uuid }
        discipline: { type: string }
        title: { type: string }
        room: { type: string }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        capacity: { type: integer }
        booked_count: { type: integer }
        waitlist_count: { type: integer }
        instructor_id: { type: string, format: uuid }
        instructor_name: { type: string }
        instructor_photo_url: { $ref: '#/components/schemas/PhotoPath' }
        state: { $ref: '#/components/schemas/SessionState' }
        cancel_reason: { type: string }
        my_booking: { $ref: '#/components/schemas/Booking' }
    Booking:
      type: object
      description: A cancelled booking is omitted from its session.
      required: [id, state]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/BookingState' }
        waitlist_number:
          type: integer
          description: The 1-based rank among waitlisted bookings.
    SessionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
        next_cursor: { type: string }
    SessionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
    SuggestedSession:
      type: object
      description: session is omitted when none qualifies.
      properties:
        session: { $ref: '#/components/schemas/Session' }
    Schedule:
      type: object
      required: [items, closures]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
        closures:
          type: array
          items: { $ref: '#/components/schemas/GymClosure' }
          description: The closures that overlap the requested dates.
        next_session_starts_at:
          type: string
          format: date-time
          description: The start of the first scheduled session after to_date.
    CreateSessionRequest:
      type: object
      additionalProperties: false
      required: [start_date, discipline, start_time, duration_min, capacity]
      properties:
        start_date: { type: string, format: date }
        discipline: { $ref: '#/components/schemas/Name' }
        title: { $ref: '#/components/schemas/ShortText' }
        room: { $ref: '#/components/schemas/ShortText' }
        start_time: { $ref: '#/components/schemas/LocalTime' }
        duration_min: { $ref: '#/components/schemas/DurationMinutes' }
        capacity: { $ref: '#/components/schemas/SessionCapacity' }
        instructor_id: { type: string, format: uuid, nullable: true }
    UpdateSessionRequest:
      type: object
      additionalProperties: false
      properties:
        start_date: { type: string, format: date }
        discipline: { $ref: '#/components/schemas/Name' }
        title: { $ref: '#/components/schemas/ShortText' }
        room: { $ref: '#/components/schemas/ShortText' }
        start_time: { $ref: '#/components/schemas/LocalTime' }
        duration_min: { $ref: '#/components/schemas/DurationMinutes' }
        capacity: { $ref: '#/components/schemas/SessionCapacity' }
        instructor_id: { type: string, format: uuid, nullable: true }
    CancelSessionRequest:
      type: object
      additionalProperties: false
      properties:
        reason: { type: string, maxLength: 200 }
    BookMemberRequest:
      type: object
      additionalProperties: false
      required: [user_id]
      properties:
        user_id: { type: string, format: uuid }
    SessionBooking:
      type: object
      required: [id, user_id, display_name, state]
      properties:
        id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        guardian_name: { $ref: '#/components/schemas/GuardianName' }
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
        state: { $ref: '#/components/schemas/BookingState' }
        waitlist_number: { type: integer }
    SessionBookingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SessionBooking' } }

    # Recurring bookings

    RecurringBookingShare:
      type: integer
      minimum: 0
      maximum: 100
      description: The percentage of a capacity, rounded down, that recurring bookings may hold.
    RecurringBooking:
      type: object
      required:
        - id
        - template_id
        - gym_id
        - gym_name
        - discipline
        - title
        - weekday
        - start_time
        - upcoming_booking_count
      properties:
        id: { type: string, format: uuid }
        template_id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        gym_name: { type: string }
        discipline: { type: string }
        title: { type: string }
        weekday: { $ref: '#/components/schemas/Weekday' }
        start_time: { $ref: '#/components/schemas/LocalTime' }
        upcoming_booking_count:
          type: integer
          description: The template's future sessions in which the caller is booked or waitlisted.
    RecurringBookingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RecurringBooking' } }

    # Gym closures

    GymClosure:
      type: object
      description: first_date and last_date are inclusive gym-local dates.
      required: [id, gym_id, first_date, last_date, reason]
      properties:
        id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        first_date: { type: string, format: date }
        last_date: { type: string, format: date }
        reason: { type: string }
    GymClosureList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GymClosure' } }
    CreateGymClosureRequest:
      type: object
      additionalProperties: false
      required: [first_date, last_date, reason]
      properties:
        first_date: { type: string, format: date }
        last_date: { type: string, format: date }
        reason: { type: string, minLength: 1, maxLength: 200 }
    PreviewGymClosureRequest:
      type: object
      additionalProperties: false
      required: [first_date, last_date]
      properties:
        first_date: { type: string, format: date }
        last_date: { type: string, format: date }
    GymClosureEffect:
      type: object
      required: [cancelled_session_count, cancelled_user_count]
      properties:
        cancelled_session_count: { type: integer }
        cancelled_user_count:
          type: integer
          description: Distinct users who lose a booking or a waitlist entry.

    # Attendance and progress

    AttendanceStatus:
      type: string
      enum: [present, absent]
    Roster:
      type: object
      required: [session, marking_opens_at, marking_closes_at, items]
      properties:
        session: { $ref: '#/components/schemas/Session' }
        marking_opens_at: { type: string, format: date-time }
        marking_closes_at: { type: string, format: date-time }
        items: { type: array, items: { $ref: '#/components/schemas/RosterEntry' } }
    RosterEntry:
      type: object
      required: [user_id, display_name, is_walk_in, previous_attendance_count]
      properties:
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        guardian_name: { $ref: '#/components/schemas/GuardianName' }
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
        belts: { $ref: '#/components/schemas/Belts' }
        is_walk_in: { type: boolean }
        previous_attendance_count:
          type: integer
          description: Present marks at this gym before this session.
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        marked_at: { type: string, format: date-time }
        client_op_id: { type: string, format: uuid }
    AttendanceMark:
      type: object
      additionalProperties: false
      required: [client_op_id, user_id, status, marked_at]
      properties:
        client_op_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        marked_at: { type: string, format: date-time }
    AttendanceMarksRequest:
      type: object
      additionalProperties: false
      required: [marks]
      properties:
        marks:
          {
            type: array,
            minItems: 1,
            maxItems: 500,
            items: { $ref: '#/components/schemas/AttendanceMark' },
          }
    AttendanceMarkOutcome:
      type: string
      enum: [applied, duplicate, superseded, rejected]
    AttendanceRejectionReason:
      type: string
      enum: [outside_window, received_too_late, session_cancelled, not_member]
    AttendanceMarkResult:
      type: object
      required: [client_op_id, outcome]
      properties:
        client_op_id: { type: string, format: uuid }
        outcome: { $ref: '#/components/schemas/AttendanceMarkOutcome' }
        rejection_reason: { $ref: '#/components/schemas/AttendanceRejectionReason' }
    AttendanceMarkResultList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendanceMarkResult' } }
    Progress:
      type: object
      required:
        - total_attendance_count
        - current_month_attendance_count
        - current_streak_weeks
        - best_streak_weeks
        - current_date
        - recent_days
        - disciplines
      properties:
        total_attendance_count: { type: integer }
        current_month_attendance_count: { type: integer }
        current_streak_weeks: { type: integer }
        best_streak_weeks: { type: integer }
        next_milestone:
          type: integer
          description: The next total_attendance_count milestone. Omitted after the last one.
        current_date:
          type: string
          format: date
          description: Today in the time zone of the most recently attended gym.
        recent_days:
          type: array
          items: { $ref: '#/components/schemas/DailyAttendance' }
          description: The dates with attendance in the last 26 weeks, ascending.
        disciplines: { type: array, items: { $ref: '#/components/schemas/DisciplineProgress' } }
    DailyAttendance:
      type: object
      required: [date, attendance_count]
      properties:
        date: { type: string, format: date }
        attendance_count: { type: integer }
    DisciplineProgress:
      type: object
      required: [discipline, attendance_count, duration_min]
      properties:
        discipline: { type: string }
        attendance_count: { type: integer }
        duration_min: { type: integer }
    AttendedSession:
      type: object
      required: [session_id, gym_id, gym_name, discipline, title, starts_at, ends_at]
      properties:
        session_id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        gym_name: { type: string }
        discipline: { type: string }
        title: { type: string }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
    AttendedSessionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttendedSession' } }
        next_cursor: { type: string }

    # Ranks

    RankColor:
      type: string
      enum: [white, grey, yellow, orange, green, blue, purple, brown, red, black]
    StripeCount: { type: integer, minimum: 0, maximum: 10 }
    ClassCount: { type: integer, minimum: 0, maximum: 10000 }
    Rank:
      type: object
      required: [id, name, color, max_stripe_count, required_class_count, required_day_count]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        color: { $ref: '#/components/schemas/RankColor' }
        secondary_color: { $ref: '#/components/schemas/RankColor' }
        max_stripe_count: { type: integer }
        required_class_count: { type: integer }
        required_day_count: { type: integer }
        max_awarded_stripe_count:
          type: integer
          description: Omitted when the rank has no awards.
    RankDefinition:
      type: object
      description: The requirements apply to each step that a holder of this rank takes.
      additionalProperties: false
      required: [name, color, max_stripe_count, required_class_count, required_day_count]
      properties:
        id: { type: string, format: uuid, description: Omitted for a new rank. }
        name: { $ref: '#/components/schemas/Name' }
        color: { $ref: '#/components/schemas/RankColor' }
        secondary_color: { $ref: '#/components/schemas/RankColor' }
        max_stripe_count: { $ref: '#/components/schemas/StripeCount' }
        required_class_count: { $ref: '#/components/schemas/ClassCount' }
        required_day_count: { type: integer, minimum: 0, maximum: 10000 }
    RankSystem:
      type: object
      required: [id, gym_id, discipline, name, counted_disciplines, ranks]
      properties:
        id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        discipline: { type: string }
        name: { type: string }
        counted_disciplines: { type: array, items: { type: string } }
        ranks: { type: array, items: { $ref: '#/components/schemas/Rank' } }
    RankSystemList:
      type: object
      required: [items, settings]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RankSystem' } }
        settings: { $ref: '#/components/schemas/RankSettings' }
    RankSystemRequest:
      type: object
      additionalProperties: false
      required: [discipline, name, counted_disciplines, ranks]
      properties:
        discipline: { $ref: '#/components/schemas/Name' }
        name: { $ref: '#/components/schemas/ShortText' }
        counted_disciplines:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/Name' }
          description: The disciplines whose classes count. The system's own always does.
        ranks:
          type: array
          minItems: 1
          maxItems: 30
          items: { $ref: '#/components/schemas/RankDefinition' }
          description: Lowest first.
    RankSettings:
      type: object
      additionalProperties: false
      required: [is_progress_visible]
      properties:
        is_progress_visible:
          type: boolean
          description: Whether students receive their own next_step.
    Belt:
      type: object
      description: A rank with the stripes that a member holds.
      required: [system_id, rank_id, name, color, stripe_count, max_stripe_count]
      properties:
        system_id: { type: string, format: uuid }
        rank_id: { type: string, format: uuid }
        name: { type: string }
        color: { $ref: '#/components/schemas/RankColor' }
        secondary_color: { $ref: '#/components/schemas/RankColor' }
        stripe_count: { type: integer }
        max_stripe_count: { type: integer }
    Belts:
      type: array
      items: { $ref: '#/components/schemas/Belt' }
      description: A member's current belts at one gym, newest first. Omitted without any.
    NextStep:
      type: object
      description: The counts are since the member's current award.
      required: [type, class_count, required_class_count, day_count, required_day_count]
      properties:
        type: { type: string, enum: [stripe, rank] }
        class_count: { type: integer }
        required_class_count: { type: integer }
        day_count: { type: integer }
        required_day_count: { type: integer }
    RankAward:
      type: object
      required: [id, belt, awarded_on, note, earlier_class_count]
      properties:
        id: { type: string, format: uuid }
        belt: { $ref: '#/components/schemas/Belt' }
        awarded_on: { type: string, format: date }
        awarded_by_name: { type: string }
        note: { type: string }
        earlier_class_count: { type: integer }
    MemberRank:
      type: object
      description: A member's awards in one rank system, highest first. The last step has no next_step.
      required: [gym_id, gym_name, discipline, system_name, belt, awards]
      properties:
        gym_id: { type: string, format: uuid }
        gym_name: { type: string }
        discipline: { type: string }
        system_name: { type: string }
        belt: { $ref: '#/components/schemas/Belt' }
        next_step: { $ref: '#/components/schemas/NextStep' }
        awards: { type: array, items: { $ref: '#/components/schemas/RankAward' } }
    MemberRankList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberRank' } }
    MemberStep:
      type: object
      additionalProperties: false
      required: [user_id, rank_id, stripe_count]
      properties:
        user_id: { type: string, format: uuid }
        rank_id: { type: string, format: uuid }
        stripe_count: { $ref: '#/components/schemas/StripeCount' }
    AwardRanksRequest:
      type: object
      additionalProperties: false
      required: [awards, awarded_on]
      properties:
        awards:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/MemberStep' }
        awarded_on: { type: string, format: date }
        note: { type: string, maxLength: 500 }
    ExistingRankRequest:
      type: object
      additionalProperties: false
      required: [user_id, rank_id, stripe_count, awarded_on, earlier_class_count]
      properties:
        user_id: { type: string, format: uuid }
        rank_id: { type: string, format: uuid }
        stripe_count: { $ref: '#/components/schemas/StripeCount' }
        awarded_on: { type: string, format: date }
        earlier_class_count: { $ref: '#/components/schemas/ClassCount' }
    GradingCandidate:
      type: object
      required: [membership_id, user_id, display_name, discipline, belt, next_step]
      properties:
        membership_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
        discipline: { type: string }
        belt: { $ref: '#/components/schemas/Belt' }
        next_step: { $ref: '#/components/schemas/NextStep' }
    GradingCandidatePage:
      type: object
      required: [items, total_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GradingCandidate' } }
        next_cursor: { type: string }
        total_count: { type: integer }

    # Events

    EventType:
      type: string
      enum: [seminar, open_mat, grading, competition]
    EventState:
      type: string
      enum: [scheduled, cancelled]
    EventDetails:
      description: The part of an event that does not depend on the caller.
      type: object
      required:
        - id
        - gym_id
        - gym_name
        - gym_address
        - gym_city
        - gym_lat
        - gym_lng
        - type
        - title
        - description
        - price_note
        - starts_at
        - ends_at
        - signup_count
        - is_open
        - state
      properties:
        id: { type: string, format: uuid }
        gym_id: { type: string, format: uuid }
        gym_name: { type: string }
        gym_address: { type: string }
        gym_city: { type: string }
        gym_lat: { $ref: '#/components/schemas/Latitude' }
        gym_lng: { $ref: '#/components/schemas/Longitude' }
        type: { $ref: '#/components/schemas/EventType' }
        title: { type: string }
        description: { type: string }
        price_note: { type: string }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        capacity: { type: integer }
        signup_count: { type: integer }
        is_open: { type: boolean }
        state: { $ref: '#/components/schemas/EventState' }
    Event:
      allOf:
        - $ref: '#/components/schemas/EventDetails'
        - type: object
          required: [is_signed_up]
          properties:
            is_signed_up: { type: boolean }
    OpenEventList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EventDetails' } }
    EventPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Event' } }
        next_cursor: { type: string }
    CreateEventRequest:
      type: object
      additionalProperties: false
      required: [type, title, start_date, start_time, end_date, end_time, is_open]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
        title: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/LongText' }
        price_note: { $ref: '#/components/schemas/ShortText' }
        start_date: { type: string, format: date }
        start_time: { $ref: '#/components/schemas/LocalTime' }
        end_date: { type: string, format: date }
        end_time: { $ref: '#/components/schemas/LocalTime' }
        capacity: { type: integer, minimum: 1, maximum: 10000, nullable: true }
        is_open: { type: boolean }
    UpdateEventRequest:
      type: object
      additionalProperties: false
      properties:
        type: { $ref: '#/components/schemas/EventType' }
        title: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/LongText' }
        price_note: { $ref: '#/components/schemas/ShortText' }
        start_date: { type: string, format: date }
        start_time: { $ref: '#/components/schemas/LocalTime' }
        end_date: { type: string, format: date }
        end_time: { $ref: '#/components/schemas/LocalTime' }
        capacity: { type: integer, minimum: 1, maximum: 10000, nullable: true }
        is_open: { type: boolean }
    EventAttendee:
      type: object
      required: [user_id, display_name, is_guest]
      properties:
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        guardian_name: { $ref: '#/components/schemas/GuardianName' }
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
        belts: { $ref: '#/components/schemas/Belts' }
        is_guest:
          type: boolean
          description: True when the user is not an active member of the hosting gym.
    EventAttendeePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EventAttendee' } }
        next_cursor: { type: string }

    # Announcements

    AnnouncementRequest:
      type: object
      description: A repeat with the same text and audience within 10 minutes is not sent again.
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 500 }
    Announcement:
      type: object
      description: Without event_title and session, it was sent to the whole gym.
      required: [id, author_name, text, recipient_count, created_at]
      properties:
        id: { type: string, format: uuid }
        author_name: { type: string }
        text: { type: string }
        recipient_count: { type: integer }
        created_at: { type: string, format: date-time }
        event_title: { type: string }
        session: { $ref: '#/components/schemas/AnnouncementSession' }
    AnnouncementSession:
      type: object
      required: [discipline, title, starts_at]
      properties:
        discipline: { type: string }
        title: { type: string }
        starts_at: { type: string, format: date-time }
    AnnouncementPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
        next_cursor: { type: string }

    # Insights

    GymInsights:
      type: object
      required: [visit_count, weekly_visits, oversubscribed_classes]
      properties:
        visit_count: { type: integer }
        weekly_visits: { type: array, items: { $ref: '#/components/schemas/WeeklyVisits' } }
        fill_rate:
          type: number
          format: double
          description: booked_count over capacity of the started sessions. Omitted when there are none.
        no_show_rate:
          type: number
          format: double
          description: The absent share of the marked bookings. Omitted when there are none.
        oversubscribed_classes:
          type: array
          items: { $ref: '#/components/schemas/OversubscribedClass' }
          description: The five with the highest missed_count.
    WeeklyVisits:
      type: object
      required: [week_start_date, visit_count]
      properties:
        week_start_date: { type: string, format: date }
        visit_count: { type: integer }
    OversubscribedClass:
      type: object
      description: A class template or a single session, described by its latest oversubscribed session.
      required: [discipline, title, last_starts_at, missed_count]
      properties:
        template_id: { type: string, format: uuid }
        discipline: { type: string }
        title: { type: string }
        last_starts_at: { type: string, format: date-time }
        missed_count:
          type: integer
          description: Bookings that were still waitlisted when their session started.
    InactiveMember:
      type: object
      required: [membership_id, display_name, inactive_day_count, visits_per_week]
      properties:
        membership_id: { type: string, format: uuid }
        display_name: { type: string }
        photo_url: { $ref: '#/components/schemas/PhotoPath' }
        inactive_day_count: { type: integer }
        visits_per_week:
          type: number
          format: double
          description: The average of the 4 weeks that end with the last visit.
    InactiveMemberPage:
      type: object
      required: [items, total_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InactiveMember' } }
        total_count: { type: integer }
        next_cursor: { type: string }

    # Notifications and realtime

    ReminderLeadMinutes:
      type: integer
      description: How long before a session or event its reminder is sent. 0 turns reminders off.
      enum: [0, 60, 180, 1440]
    NotificationCategory:
      type: string
      enum: [waitlist, sessions, events, announcements, memberships]
    NotificationType:
      type: string
      enum:
        - waitlist_promotion
        - booking_created_by_admin
        - booking_cancelled_by_admin
        - session_cancelled
        - session_changed
        - session_restored
        - recurring_booking_ended
        - instructor_assigned
        - event_cancelled
        - event_changed
        - join_request_received
        - join_request_approved
        - join_request_rejected
        - gym_closed
        - rank_awarded
        - session_reminder
        - event_reminder
        - attendance_reminder
        - announcement
    Notification:
      type: object
      required: [id, type, title, body, link, is_read, created_at]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        title: { type: string }
        body: { type: string }
        link:
          type: string
          description: The matspot:// deep link to the subject.
        is_read: { type: boolean }
        created_at: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, unread_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        next_cursor: { type: string }
        unread_count: { type: integer }
    MarkNotificationsReadRequest:
      type: object
      additionalProperties: false
      properties:
        ids:
          type: array
          maxItems: 200
          items: { type: string, format: uuid }
          description: When omitted, all notifications are marked.
    PushPlatform:
      type: string
      enum: [ios, android]
    PushTokenRequest:
      type: object
      additionalProperties: false
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 512 }
        platform: { $ref: '#/components/schemas/PushPlatform' }
    RealtimeAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    RealtimeMessageType:
      type: string
      enum:
        - ready
        - session_changed
        - booking_changed
        - schedule_changed
        - attendance_changed
        - progress_changed
        - rank_changed
        - event_changed
        - gym_changed
        - membership_changed
        - family_changed
        - notification_created
    RealtimeMessage:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/RealtimeMessageType' }
        gym_id: { type: string, format: uuid }
        session_id: { type: string, format: uuid }
        event_id: { type: string, format: uuid }
