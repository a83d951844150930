// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Changes
         * @description Return every partition that changed after the cursor `since`, whole and filtered for the caller.
         */
        get: operations["get_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/weeks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Meetings */
        post: operations["start_meetings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/weeks/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Publish Meetings */
        post: operations["publish_meetings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/weeks/meetings/{meeting_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Meeting */
        delete: operations["delete_meeting"];
        options?: never;
        head?: never;
        /** Edit Meeting */
        patch: operations["edit_meeting"];
        trace?: never;
    };
    "/weeks/meetings/{meeting_id}/unpublish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Unpublish Meeting */
        post: operations["unpublish_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/parts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Part */
        post: operations["create_part"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/parts/{part_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Part */
        delete: operations["delete_part"];
        options?: never;
        head?: never;
        /** Edit Part */
        patch: operations["edit_part"];
        trace?: never;
    };
    "/parts/assignments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Assign Positions */
        post: operations["assign_positions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/parts/talks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Talks */
        get: operations["list_talks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/duties": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Duties */
        post: operations["create_duties"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/duties/assignments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Assign Duties */
        post: operations["assign_duties"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/duties/{duty_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reschedule Duty */
        put: operations["reschedule_duty"];
        post?: never;
        /** Delete Duty */
        delete: operations["delete_duty"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Shift */
        post: operations["create_shift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{slot_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Shift */
        put: operations["update_shift"];
        post?: never;
        /** Cancel Shift */
        delete: operations["cancel_shift"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{slot_id}/signups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add Signup */
        post: operations["add_signup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{slot_id}/signups/{person_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Signup */
        delete: operations["remove_signup"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Report History */
        get: operations["list_report_history"];
        put?: never;
        /** Submit Report */
        post: operations["submit_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/late-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** File Late Report */
        post: operations["file_late_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/report-months/{month}/lock": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Lock Month */
        put: operations["lock_month"];
        post?: never;
        /** Unlock Month */
        delete: operations["unlock_month"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/report-months/{month}/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remind Missing People */
        post: operations["remind_missing_people"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pioneer-enrolments/{enrolment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Enrolment */
        put: operations["save_enrolment"];
        post?: never;
        /** Delete Enrolment */
        delete: operations["delete_enrolment"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance/{day}/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Attendance */
        put: operations["save_attendance"];
        post?: never;
        /** Delete Attendance */
        delete: operations["delete_attendance"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/reads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Notifications Read */
        post: operations["mark_notifications_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Notification Settings */
        put: operations["save_notification_settings"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/device-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register Device Token */
        put: operations["register_device_token"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Notification Feed
         * @description Takes a device token as its bearer token, and no session token.
         */
        get: operations["get_notification_feed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/absences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Absence */
        post: operations["create_absence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/absences/{absence_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Absence */
        put: operations["update_absence"];
        post?: never;
        /** Delete Absence */
        delete: operations["delete_absence"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/people/{person_id}/role": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Change Role
         * @description A promotion to admin requires a recent second step.
         */
        put: operations["change_role"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/people/{person_id}/rights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change Rights */
        put: operations["change_rights"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/people/{person_id}/second-step-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Second Step */
        post: operations["reset_second_step"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/people/{person_id}/erasure": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Erase Person */
        post: operations["erase_person"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Export Data */
        post: operations["export_data"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/declines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline Assignment */
        post: operations["decline_assignment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/declines/{decline_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw Decline */
        delete: operations["withdraw_decline"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/declines/{decline_id}/acknowledgement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Acknowledge Decline */
        post: operations["acknowledge_decline"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Audit Entries
         * @description Return a page of entries, newest first, that starts after the entry with the id `before`.
         */
        get: operations["list_audit_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Session
         * @description Answers 401 for any wrong pair of codes, and 429 while the device or its network is blocked.
         */
        post: operations["create_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete Session */
        post: operations["delete_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/mfa": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Pass Second Step
         * @description Answers 403 for a wrong proof, and 423 from the fifth until the lock ends.
         */
        post: operations["pass_second_step"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/second-factor": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Second Factor Status */
        get: operations["get_second_factor_status"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/totp/enrolment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start Totp Enrolment
         * @description Replacing an enrolled secret requires a recent second step.
         */
        post: operations["start_totp_enrolment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/totp/confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Totp Enrolment */
        post: operations["confirm_totp_enrolment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/recovery-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace Recovery Codes */
        post: operations["replace_recovery_codes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey-challenges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue Passkey Challenge */
        post: operations["issue_passkey_challenge"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add Passkey */
        post: operations["add_passkey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkeys/{passkey_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Passkey */
        delete: operations["remove_passkey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/congregations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Congregation */
        post: operations["create_congregation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/congregation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Congregation */
        put: operations["update_congregation"];
        post?: never;
        /**
         * Delete Congregation
         * @description Delete the congregation. The foreign keys cascade to every row that belongs to it.
         */
        delete: operations["delete_congregation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Group */
        post: operations["create_group"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/{group_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Group */
        put: operations["update_group"];
        post?: never;
        /** Delete Group */
        delete: operations["delete_group"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/group-moves": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Move Group Members */
        post: operations["move_group_members"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/people/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview People Import */
        post: operations["preview_people_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/people": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import People */
        post: operations["import_people"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/reports/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Report Import */
        post: operations["preview_report_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Reports */
        post: operations["import_reports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Post Notice */
        post: operations["post_notice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notices/{notice_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Notice */
        put: operations["update_notice"];
        post?: never;
        /** Delete Notice */
        delete: operations["delete_notice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notices/{notice_id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark Notice Read */
        put: operations["mark_notice_read"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Succeed while the process is running.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Readiness
         * @description Succeed while the database answers; 503 otherwise.
         */
        get: operations["check_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/people": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Person */
        post: operations["create_person"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/people/{person_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Person */
        put: operations["update_person"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/people/{person_id}/deactivation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Deactivate Person */
        post: operations["deactivate_person"];
        /** Reactivate Person */
        delete: operations["reactivate_person"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/eligibility-changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change Eligibility */
        post: operations["change_eligibility"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/personal-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue Personal Codes */
        post: operations["issue_personal_codes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/territories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Territory */
        post: operations["create_territory"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/territories/{territory_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Territory */
        put: operations["update_territory"];
        post?: never;
        /** Delete Territory */
        delete: operations["delete_territory"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/territories/{territory_id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Territory Event */
        post: operations["record_territory_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/territories/{territory_id}/due-date": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change Territory Due Date */
        put: operations["change_territory_due_date"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/territories/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Territory Import */
        post: operations["preview_territory_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/territories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Territories */
        post: operations["import_territories"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AbsenceInput */
        AbsenceInput: {
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /** Note */
            note: string;
        };
        /** AbsenceRecord */
        AbsenceRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /** Note */
            note: string;
        };
        /** AccessChange */
        AccessChange: {
            /** Personalcode */
            personalCode: string | null;
        };
        /** AddedPart */
        AddedPart: {
            /** Precedingpartids */
            precedingPartIds: string[];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["PartType"];
            /** Title */
            title: string;
            /** Minutes */
            minutes: number;
            /** Songnumber */
            songNumber: number | null;
            /** Outlinenumber */
            outlineNumber: number | null;
            /** Speakerexternal */
            speakerExternal: string;
            /** Externalcongregation */
            externalCongregation: string;
            /** Positions */
            positions: components["schemas"]["PositionInput"][];
        };
        /** AttendanceCountRecord */
        AttendanceCountRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            kind: components["schemas"]["MeetingKind"];
            /** Inperson */
            inPerson: number;
            /** Online */
            online: number;
        };
        /** AttendanceInput */
        AttendanceInput: {
            /** Inperson */
            inPerson: number;
            /** Online */
            online: number;
        };
        /**
         * AuditAction
         * @enum {string}
         */
        AuditAction: "role_changed" | "rights_changed" | "code_issued" | "person_deactivated" | "person_reactivated" | "person_erased" | "people_imported" | "reports_imported" | "month_locked" | "month_unlocked" | "totp_enrolled" | "mfa_reset" | "recovery_codes_replaced" | "passkey_added" | "passkey_removed" | "data_exported";
        /** AuditEntryRecord */
        AuditEntryRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            action: components["schemas"]["AuditAction"];
            /** Authorid */
            authorId: string | null;
            /** Personid */
            personId: string | null;
            /** Detail */
            detail: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** AuditPage */
        AuditPage: {
            /** Entries */
            entries: components["schemas"]["AuditEntryRecord"][];
            /** Hasmore */
            hasMore: boolean;
        };
        /**
         * Collections
         * @description The content of one partition. Every record has an `id` that is unique in its collection.
         */
        Collections: {
            /** Territories */
            territories?: components["schemas"]["TerritoryRecord"][];
            /** Territorygeometries */
            territoryGeometries?: components["schemas"]["TerritoryGeometryRecord"][];
            /** Territoryevents */
            territoryEvents?: components["schemas"]["TerritoryEventRecord"][];
            /** Shiftrepeatrules */
            shiftRepeatRules?: components["schemas"]["ShiftRepeatRuleRecord"][];
            /** Shiftslots */
            shiftSlots?: components["schemas"]["ShiftSlotRecord"][];
            /** Shiftsignups */
            shiftSignups?: components["schemas"]["ShiftSignupRecord"][];
            /** Meetings */
            meetings?: components["schemas"]["MeetingRecord"][];
            /** Parts */
            parts?: components["schemas"]["PartRecord"][];
            /** Servicereports */
            serviceReports?: components["schemas"]["ServiceReportRecord"][];
            /** Monthlocks */
            monthLocks?: components["schemas"]["MonthLockRecord"][];
            /** Lockedtotals */
            lockedTotals?: components["schemas"]["LockedTotalsRecord"][];
            /** Attendancecounts */
            attendanceCounts?: components["schemas"]["AttendanceCountRecord"][];
            /** Pioneerenrolments */
            pioneerEnrolments?: components["schemas"]["PioneerEnrolmentRecord"][];
            /** Reportreminders */
            reportReminders?: components["schemas"]["ReportReminderRecord"][];
            /** People */
            people?: components["schemas"]["PersonRecord"][];
            /** Profiles */
            profiles?: components["schemas"]["ProfileRecord"][];
            /** Groups */
            groups?: components["schemas"]["GroupRecord"][];
            /** Notifications */
            notifications?: components["schemas"]["NotificationRecord"][];
            /** Reminders */
            reminders?: components["schemas"]["ReminderRecord"][];
            /** Notificationsettings */
            notificationSettings?: components["schemas"]["NotificationSettingsRecord"][];
            /** Notices */
            notices?: components["schemas"]["NoticeRecord"][];
            /** Noticereads */
            noticeReads?: components["schemas"]["NoticeReadRecord"][];
            /** Duties */
            duties?: components["schemas"]["DutyRecord"][];
            /** Congregations */
            congregations?: components["schemas"]["CongregationRecord"][];
            /** Declines */
            declines?: components["schemas"]["DeclineRecord"][];
            /** Absences */
            absences?: components["schemas"]["AbsenceRecord"][];
        };
        /** ColumnOverride */
        ColumnOverride: {
            /** Index */
            index: number;
            /** Field */
            field: components["schemas"]["ImportField"] | components["schemas"]["Eligibility"] | null;
        };
        /** CongregationInput */
        CongregationInput: {
            /** Name */
            name: string;
            /**
             * Language
             * @enum {string}
             */
            language: "en" | "de" | "es" | "fr";
            /** Timezone */
            timeZone: string;
            /** Midweekday */
            midweekDay: number;
            /** Midweektime */
            midweekTime: string;
            /** Weekendday */
            weekendDay: number;
            /** Weekendtime */
            weekendTime: string;
        };
        /** CongregationRecord */
        CongregationRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Code */
            code: string | null;
            /**
             * Language
             * @enum {string}
             */
            language: "en" | "de" | "es" | "fr";
            /** Timezone */
            timeZone: string;
            /** Midweekday */
            midweekDay: number;
            /** Midweektime */
            midweekTime: string;
            /** Weekendday */
            weekendDay: number;
            /** Weekendtime */
            weekendTime: string;
        };
        /** CreatedCongregation */
        CreatedCongregation: {
            /** Congregationcode */
            congregationCode: string;
            /** Personalcode */
            personalCode: string;
            session: components["schemas"]["SignInResult"];
        };
        /** CreatorInput */
        CreatorInput: {
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /** Email */
            email: string;
        };
        /**
         * DateOrder
         * @enum {string}
         */
        DateOrder: "day_first" | "month_first";
        /** DeclineInput */
        DeclineInput: {
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Reason */
            reason: string;
        };
        /** DeclineRecord */
        DeclineRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            targetType: components["schemas"]["TargetType"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Reason */
            reason: string;
            /** Isacknowledged */
            isAcknowledged: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** DeviceTokenInput */
        DeviceTokenInput: {
            /** Token */
            token: string;
        };
        /** DutyAssignment */
        DutyAssignment: {
            /** Personid */
            personId: string | null;
            /** Groupid */
            groupId: string | null;
            /**
             * Dutyid
             * Format: uuid
             */
            dutyId: string;
        };
        /** DutyAssignments */
        DutyAssignments: {
            /** Assignments */
            assignments: components["schemas"]["DutyAssignment"][];
        };
        /** DutyRecord */
        DutyRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
            type: components["schemas"]["DutyType"];
            /** Meetingkinds */
            meetingKinds: components["schemas"]["MeetingKind"][];
            /** Date */
            date: string | null;
            /** Time */
            time: string | null;
            /** Personid */
            personId: string | null;
            /** Groupid */
            groupId: string | null;
        };
        /** DutyTiming */
        DutyTiming: {
            /** Meetingkinds */
            meetingKinds: components["schemas"]["MeetingKind"][];
            /** Date */
            date: string | null;
            /** Time */
            time: string | null;
        };
        /**
         * DutyType
         * @enum {string}
         */
        DutyType: "attendant" | "sound" | "microphone" | "platform" | "video" | "cleaning";
        /** EditedPart */
        EditedPart: {
            changes: components["schemas"]["PartFieldChanges"];
            /** Positions */
            positions: components["schemas"]["PositionInput"][];
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /**
         * Eligibility
         * @description A kind of assignment that a person may be given.
         * @enum {string}
         */
        Eligibility: "midweek_chairman" | "counselor" | "prayer" | "treasures_talk" | "spiritual_gems" | "bible_reading" | "starting_conversation" | "following_up" | "making_disciples" | "explaining_beliefs" | "student_talk" | "assistant" | "ministry_discussion" | "living_part" | "local_needs" | "bible_study_conductor" | "bible_study_reader" | "weekend_chairman" | "public_talk" | "outgoing_talk" | "watchtower_conductor" | "watchtower_reader" | "attendant" | "sound" | "microphone" | "platform" | "video" | "cleaning" | "field_service_conductor";
        /** EligibilityChange */
        EligibilityChange: {
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /** Added */
            added: components["schemas"]["Eligibility"][];
            /** Removed */
            removed: components["schemas"]["Eligibility"][];
        };
        /** EligibilityChanges */
        EligibilityChanges: {
            /** Changes */
            changes: components["schemas"]["EligibilityChange"][];
        };
        /** EnrolmentInput */
        EnrolmentInput: {
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /**
             * Category
             * @enum {string}
             */
            category: "auxiliary" | "regular" | "special";
            /** Startmonth */
            startMonth: string;
            /** Endmonth */
            endMonth: string | null;
            /** Monthlygoal */
            monthlyGoal: number;
        };
        /**
         * ErrorResponse
         * @description The body of every error. The app translates `code` and fills the text in from `details`.
         */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Details */
            details: {
                [key: string]: unknown;
            };
        };
        /** Export */
        Export: {
            /** Files */
            files: components["schemas"]["ExportFile"][];
        };
        /** ExportFile */
        ExportFile: {
            /** Name */
            name: string;
            /** Rowcount */
            rowCount: number;
            /** Content */
            content: string;
        };
        /** ExportInput */
        ExportInput: {
            /**
             * Format
             * @enum {string}
             */
            format: "json" | "csv";
        };
        /**
         * Gender
         * @enum {string}
         */
        Gender: "male" | "female";
        /** GeoJsonPolygon */
        GeoJsonPolygon: {
            /**
             * Type
             * @constant
             */
            type: "Polygon";
            /** Coordinates */
            coordinates: number[][][];
        };
        /** GroupInput */
        GroupInput: {
            /** Name */
            name: string;
            /** Overseerid */
            overseerId: string | null;
            /** Assistantid */
            assistantId: string | null;
        };
        /** GroupMove */
        GroupMove: {
            /** Personids */
            personIds: string[];
            /** Groupid */
            groupId: string | null;
        };
        /** GroupRecord */
        GroupRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Overseerid */
            overseerId: string | null;
            /** Assistantid */
            assistantId: string | null;
        };
        /** ImportColumn */
        ImportColumn: {
            /** Index */
            index: number;
            /** Header */
            header: string;
            /** Example */
            example: string;
            /** Field */
            field: components["schemas"]["ImportField"] | components["schemas"]["Eligibility"] | null;
        };
        /**
         * ImportField
         * @enum {string}
         */
        ImportField: "first_name" | "last_name" | "full_name" | "gender" | "phone" | "email" | "household" | "group" | "group_overseer" | "group_office" | "privilege" | "is_elder" | "is_servant" | "pioneer" | "is_auxiliary" | "has_left" | "month" | "participated" | "studies" | "hours" | "credit_hours" | "comment";
        /**
         * ImportOptions
         * @description The user's corrections to what is detected. Null keeps the detected value.
         */
        ImportOptions: {
            /** Sheetname */
            sheetName: string | null;
            /** Hasheader */
            hasHeader: boolean;
            /** Overrides */
            overrides: components["schemas"]["ColumnOverride"][];
            dateOrder: components["schemas"]["DateOrder"] | null;
        };
        /** ImportPreview */
        ImportPreview: {
            /** Sheetnames */
            sheetNames: string[];
            /** Sheetname */
            sheetName: string;
            /** Isheaderrecognized */
            isHeaderRecognized: boolean;
            /** Columns */
            columns: components["schemas"]["ImportColumn"][];
            /** Availablefields */
            availableFields: (components["schemas"]["ImportField"] | components["schemas"]["Eligibility"])[];
            /** Missingfields */
            missingFields: components["schemas"]["ImportField"][];
            /** Ambiguousdate */
            ambiguousDate: string | null;
            /** Rows */
            rows: components["schemas"]["ImportRow"][];
            /** Newgroupnames */
            newGroupNames: string[];
        };
        /** ImportRequest */
        ImportRequest: {
            file: components["schemas"]["UploadedFile"];
            options: components["schemas"]["ImportOptions"];
        };
        /** ImportRow */
        ImportRow: {
            /** Number */
            number: number;
            status: components["schemas"]["RowStatus"];
            /**
             * Firstname
             * @default
             */
            firstName?: string;
            /**
             * Lastname
             * @default
             */
            lastName?: string;
            /**
             * Groupname
             * @default
             */
            groupName?: string;
            /** Month */
            month?: string | null;
            category?: components["schemas"]["ReportCategory"] | null;
            reason?: components["schemas"]["SkipReason"] | null;
            /** Field */
            field?: components["schemas"]["ImportField"] | components["schemas"]["Eligibility"] | null;
            /**
             * Value
             * @default
             */
            value?: string;
        };
        /**
         * LockedTotalsRecord
         * @description What only elders with the reports right see of the lock with this `id`.
         */
        LockedTotalsRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Activepublishers */
            activePublishers: number;
            /** Averageweekendattendance */
            averageWeekendAttendance: number | null;
            /** Publisherreports */
            publisherReports: number;
            /** Publisherstudies */
            publisherStudies: number;
            /** Auxiliaryreports */
            auxiliaryReports: number;
            /** Auxiliaryhours */
            auxiliaryHours: number;
            /** Auxiliarystudies */
            auxiliaryStudies: number;
            /** Regularreports */
            regularReports: number;
            /** Regularhours */
            regularHours: number;
            /** Regularstudies */
            regularStudies: number;
        };
        /**
         * MeetingEdit
         * @description Changes to a meeting and its parts, applied together in the order of these fields.
         */
        MeetingEdit: {
            changes: components["schemas"]["MeetingFieldChanges"];
            /** Deletedpartids */
            deletedPartIds?: string[];
            /** Editedparts */
            editedParts?: components["schemas"]["EditedPart"][];
            /** Movedparts */
            movedParts?: components["schemas"]["MovedPart"][];
            /** Addedparts */
            addedParts?: components["schemas"]["AddedPart"][];
        };
        /** MeetingFieldChanges */
        MeetingFieldChanges: {
            /**
             * Date
             * Format: date
             */
            date?: string;
            /** Time */
            time?: string;
            type?: components["schemas"]["MeetingType"];
            /** Nomeetingreason */
            noMeetingReason?: string;
            /** Biblereading */
            bibleReading?: string;
            /** Classroomcount */
            classroomCount?: number;
        };
        /** MeetingIds */
        MeetingIds: {
            /** Meetingids */
            meetingIds: string[];
        };
        /**
         * MeetingKind
         * @enum {string}
         */
        MeetingKind: "midweek" | "weekend";
        /** MeetingRecord */
        MeetingRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
            kind: components["schemas"]["MeetingKind"];
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Time */
            time: string;
            type: components["schemas"]["MeetingType"];
            status: components["schemas"]["MeetingStatus"];
            /** Nomeetingreason */
            noMeetingReason: string;
            /** Biblereading */
            bibleReading: string;
            /** Classroomcount */
            classroomCount: number;
            /** Partorder */
            partOrder: string[];
        };
        /**
         * MeetingStatus
         * @enum {string}
         */
        MeetingStatus: "draft" | "published";
        /**
         * MeetingType
         * @enum {string}
         */
        MeetingType: "regular" | "circuit_visit" | "assembly" | "convention" | "cancelled";
        /**
         * MfaInput
         * @description Exactly one proof of the second factor.
         */
        MfaInput: {
            /** Code */
            code?: string | null;
            /** Recoverycode */
            recoveryCode?: string | null;
            passkey?: components["schemas"]["PasskeyAssertion"] | null;
        };
        /** MonthCollections */
        MonthCollections: {
            /** Servicereports */
            serviceReports?: components["schemas"]["ServiceReportRecord"][];
            /** Monthlocks */
            monthLocks?: components["schemas"]["MonthLockRecord"][];
            /** Lockedtotals */
            lockedTotals?: components["schemas"]["LockedTotalsRecord"][];
            /** Attendancecounts */
            attendanceCounts?: components["schemas"]["AttendanceCountRecord"][];
        };
        /**
         * MonthLockRecord
         * @description What every member of the congregation sees of a lock.
         */
        MonthLockRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Month */
            month: string;
            /**
             * Lockedat
             * Format: date-time
             */
            lockedAt: string;
            /** Lockedbyid */
            lockedById: string | null;
        };
        /** MonthTotals */
        MonthTotals: {
            /** Activepublishers */
            activePublishers: number;
            /** Averageweekendattendance */
            averageWeekendAttendance: number | null;
            /** Publisherreports */
            publisherReports: number;
            /** Publisherstudies */
            publisherStudies: number;
            /** Auxiliaryreports */
            auxiliaryReports: number;
            /** Auxiliaryhours */
            auxiliaryHours: number;
            /** Auxiliarystudies */
            auxiliaryStudies: number;
            /** Regularreports */
            regularReports: number;
            /** Regularhours */
            regularHours: number;
            /** Regularstudies */
            regularStudies: number;
        };
        /** MovedPart */
        MovedPart: {
            /** Precedingpartids */
            precedingPartIds: string[];
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** NewAbsence */
        NewAbsence: {
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /** Note */
            note: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
        };
        /** NewCongregation */
        NewCongregation: {
            congregation: components["schemas"]["CongregationInput"];
            creator: components["schemas"]["CreatorInput"];
        };
        /** NewDuties */
        NewDuties: {
            /** Duties */
            duties: components["schemas"]["NewDuty"][];
        };
        /** NewDuty */
        NewDuty: {
            /** Personid */
            personId: string | null;
            /** Groupid */
            groupId: string | null;
            /** Meetingkinds */
            meetingKinds: components["schemas"]["MeetingKind"][];
            /** Date */
            date: string | null;
            /** Time */
            time: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
            type: components["schemas"]["DutyType"];
        };
        /** NewGroup */
        NewGroup: {
            /** Name */
            name: string;
            /** Overseerid */
            overseerId: string | null;
            /** Assistantid */
            assistantId: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** NewMeeting */
        NewMeeting: {
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
            kind: components["schemas"]["MeetingKind"];
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Time */
            time: string;
            type: components["schemas"]["MeetingType"];
            /** Nomeetingreason */
            noMeetingReason: string;
            /** Biblereading */
            bibleReading: string;
            /** Classroomcount */
            classroomCount: number;
            /** Parts */
            parts: components["schemas"]["PartInput"][];
        };
        /** NewMeetings */
        NewMeetings: {
            /** Meetings */
            meetings: components["schemas"]["NewMeeting"][];
        };
        /** NewNotice */
        NewNotice: {
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Pinned */
            pinned: boolean;
            /** Expiresat */
            expiresAt: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** NewPart */
        NewPart: {
            /** Precedingpartids */
            precedingPartIds: string[];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["PartType"];
            /** Title */
            title: string;
            /** Minutes */
            minutes: number;
            /** Songnumber */
            songNumber: number | null;
            /** Outlinenumber */
            outlineNumber: number | null;
            /** Speakerexternal */
            speakerExternal: string;
            /** Externalcongregation */
            externalCongregation: string;
            /** Positions */
            positions: components["schemas"]["PositionInput"][];
            /**
             * Meetingid
             * Format: uuid
             */
            meetingId: string;
        };
        /** NewPasskey */
        NewPasskey: {
            /** Name */
            name: string;
            /** Clientdatajson */
            clientDataJson: string;
            /** Attestationobject */
            attestationObject: string;
        };
        /** NewPerson */
        NewPerson: {
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            gender: components["schemas"]["Gender"] | null;
            /** Privileges */
            privileges: components["schemas"]["Privilege"][];
            /** Eligibility */
            eligibility: components["schemas"]["Eligibility"][];
            /** Groupid */
            groupId: string | null;
            /** Householdid */
            householdId: string | null;
            /** Publishersince */
            publisherSince: string | null;
            /** Phone */
            phone: string;
            /** Email */
            email: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** NewShiftSignup */
        NewShiftSignup: {
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
        };
        /** NewShiftSlot */
        NewShiftSlot: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Location */
            location: string;
            /** Starttime */
            startTime: string;
            /** Endtime */
            endTime: string;
            /** Capacity */
            capacity: number;
            /** Conductorid */
            conductorId: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["ShiftKind"];
            /** Repeatsweekly */
            repeatsWeekly: boolean;
        };
        /** NewTerritory */
        NewTerritory: {
            /** Number */
            number: string;
            /** Name */
            name: string;
            polygon: components["schemas"]["GeoJsonPolygon"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** NoticeInput */
        NoticeInput: {
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Pinned */
            pinned: boolean;
            /** Expiresat */
            expiresAt: string | null;
        };
        /** NoticeReadRecord */
        NoticeReadRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Noticeid
             * Format: uuid
             */
            noticeId: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /**
             * Readat
             * Format: date-time
             */
            readAt: string;
        };
        /** NoticeRecord */
        NoticeRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Pinned */
            pinned: boolean;
            /** Expiresat */
            expiresAt: string | null;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * NotificationCategory
         * @description A group of notifications and reminders that a person can mute.
         * @enum {string}
         */
        NotificationCategory: "parts" | "duties" | "shifts" | "notices" | "reports" | "territories" | "alerts";
        /**
         * NotificationFeed
         * @description Everything that a device token can read.
         */
        NotificationFeed: {
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /** Notifications */
            notifications: components["schemas"]["NotificationRecord"][];
            /** Reminders */
            reminders: components["schemas"]["ReminderRecord"][];
            /** Mutedcategories */
            mutedCategories: components["schemas"]["NotificationCategory"][];
        };
        /** NotificationIds */
        NotificationIds: {
            /** Ids */
            ids: string[];
        };
        /** NotificationRecord */
        NotificationRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            type: components["schemas"]["NotificationType"];
            /** Parameters */
            parameters: {
                [key: string]: string | number;
            };
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Readat */
            readAt: string | null;
        };
        /** NotificationSettingsInput */
        NotificationSettingsInput: {
            /** Reminderhours */
            reminderHours: number;
            /** Mutedcategories */
            mutedCategories: components["schemas"]["NotificationCategory"][];
        };
        /** NotificationSettingsRecord */
        NotificationSettingsRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reminderhours */
            reminderHours: number;
            /** Mutedcategories */
            mutedCategories: components["schemas"]["NotificationCategory"][];
        };
        /**
         * NotificationType
         * @description The comments name each type's parameters. `targetType` is "part", "duty" or "shift".
         * @enum {string}
         */
        NotificationType: "assignment_added" | "assignment_changed" | "assignment_removed" | "assignment_declined" | "assignments_published" | "meeting_changed" | "meeting_cancelled" | "shift_changed" | "shift_cancelled" | "report_reminder" | "notice_posted" | "territory_assigned" | "person_deactivated" | "mfa_locked";
        /** PartEdit */
        PartEdit: {
            changes: components["schemas"]["PartFieldChanges"];
            /** Positions */
            positions: components["schemas"]["PositionInput"][];
        };
        /** PartFieldChanges */
        PartFieldChanges: {
            type?: components["schemas"]["PartType"];
            /** Title */
            title?: string;
            /** Minutes */
            minutes?: number;
            /** Songnumber */
            songNumber?: number | null;
            /** Outlinenumber */
            outlineNumber?: number | null;
            /** Speakerexternal */
            speakerExternal?: string;
            /** Externalcongregation */
            externalCongregation?: string;
        };
        /** PartInput */
        PartInput: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["PartType"];
            /** Title */
            title: string;
            /** Minutes */
            minutes: number;
            /** Songnumber */
            songNumber: number | null;
            /** Outlinenumber */
            outlineNumber: number | null;
            /** Speakerexternal */
            speakerExternal: string;
            /** Externalcongregation */
            externalCongregation: string;
        };
        /** PartRecord */
        PartRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Weekstart
             * Format: date
             */
            weekStart: string;
            /**
             * Meetingid
             * Format: uuid
             */
            meetingId: string;
            type: components["schemas"]["PartType"];
            /** Title */
            title: string;
            /** Minutes */
            minutes: number;
            /** Songnumber */
            songNumber: number | null;
            /** Outlinenumber */
            outlineNumber: number | null;
            /** Assigneeid */
            assigneeId: string | null;
            /** Assistantid */
            assistantId: string | null;
            /** Classrooms */
            classrooms: components["schemas"]["RoomRecord"][];
            /** Speakerexternal */
            speakerExternal: string;
            /** Externalcongregation */
            externalCongregation: string;
        };
        /**
         * PartType
         * @enum {string}
         */
        PartType: "song" | "song_and_prayer" | "opening_comments" | "counselor" | "treasures_talk" | "spiritual_gems" | "bible_reading" | "starting_conversation" | "following_up" | "making_disciples" | "explaining_beliefs" | "explaining_beliefs_talk" | "student_talk" | "ministry_discussion" | "living_part" | "local_needs" | "bible_study" | "concluding_comments" | "circuit_talk" | "weekend_opening" | "public_talk" | "watchtower_study" | "outgoing_talk";
        /** PasskeyAssertion */
        PasskeyAssertion: {
            /** Credentialid */
            credentialId: string;
            /** Clientdatajson */
            clientDataJson: string;
            /** Authenticatordata */
            authenticatorData: string;
            /** Signature */
            signature: string;
        };
        /**
         * PasskeyChallenge
         * @description The values of WebAuthn's creation and request options that the server chooses.
         */
        PasskeyChallenge: {
            /** Challenge */
            challenge: string;
            /** Rpid */
            rpId: string;
            /** Userid */
            userId: string;
            /** Username */
            userName: string;
            /** Credentialids */
            credentialIds: string[];
        };
        /** PasskeyRecord */
        PasskeyRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Lastusedat */
            lastUsedAt: string | null;
        };
        /** PersonInput */
        PersonInput: {
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            gender: components["schemas"]["Gender"] | null;
            /** Privileges */
            privileges: components["schemas"]["Privilege"][];
            /** Eligibility */
            eligibility: components["schemas"]["Eligibility"][];
            /** Groupid */
            groupId: string | null;
            /** Householdid */
            householdId: string | null;
            /** Publishersince */
            publisherSince: string | null;
            /** Phone */
            phone: string;
            /** Email */
            email: string;
        };
        /**
         * PersonRecord
         * @description What every member of the congregation sees of a person.
         */
        PersonRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /** Groupid */
            groupId: string | null;
            /** Active */
            active: boolean;
            /** Iserased */
            isErased: boolean;
        };
        /** PersonalCodeRequest */
        PersonalCodeRequest: {
            /** Personids */
            personIds: string[];
        };
        /** PersonalCodes */
        PersonalCodes: {
            /** Congregationversion */
            congregationVersion: number;
            /** Codesbypersonid */
            codesByPersonId: {
                [key: string]: string;
            };
        };
        /** PioneerEnrolmentRecord */
        PioneerEnrolmentRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /**
             * Category
             * @enum {string}
             */
            category: "auxiliary" | "regular" | "special";
            /** Startmonth */
            startMonth: string;
            /** Endmonth */
            endMonth: string | null;
            /** Monthlygoal */
            monthlyGoal: number;
        };
        /** PositionAssignment */
        PositionAssignment: {
            /** Room */
            room: number;
            /**
             * Field
             * @enum {string}
             */
            field: "assigneeId" | "assistantId";
            /** Personid */
            personId: string | null;
            /**
             * Partid
             * Format: uuid
             */
            partId: string;
        };
        /** PositionAssignments */
        PositionAssignments: {
            /** Assignments */
            assignments: components["schemas"]["PositionAssignment"][];
        };
        /**
         * PositionInput
         * @description Room 0 is the main hall. A null `person_id` opens the position.
         */
        PositionInput: {
            /** Room */
            room: number;
            /**
             * Field
             * @enum {string}
             */
            field: "assigneeId" | "assistantId";
            /** Personid */
            personId: string | null;
        };
        /**
         * Privilege
         * @description An appointment in the congregation. Unlike `Role`, it grants no access.
         * @enum {string}
         */
        Privilege: "elder" | "ministerial_servant" | "unbaptized_publisher";
        /**
         * ProfileRecord
         * @description What only elders, and the person with this `id`, see of that person.
         */
        ProfileRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            gender: components["schemas"]["Gender"] | null;
            role: components["schemas"]["Role"];
            /** Rights */
            rights: components["schemas"]["Right"][];
            /** Privileges */
            privileges: components["schemas"]["Privilege"][];
            /** Eligibility */
            eligibility: components["schemas"]["Eligibility"][];
            /** Householdid */
            householdId: string | null;
            /** Publishersince */
            publisherSince: string | null;
            /** Phone */
            phone: string;
            /** Email */
            email: string;
            /** Hascode */
            hasCode: boolean;
            /** Hassignedin */
            hasSignedIn: boolean;
        };
        /** RecoveryCodes */
        RecoveryCodes: {
            /** Recoverycodes */
            recoveryCodes: string[];
        };
        /**
         * Rejection
         * @description Why a territory cannot be stored. Each value is also an error code.
         * @enum {string}
         */
        Rejection: "territory_number_missing" | "territory_number_too_long" | "territory_number_taken" | "territory_not_polygon" | "territory_several_rings" | "territory_invalid_coordinates" | "territory_open" | "territory_self_intersecting" | "territory_too_many_vertices" | "territory_overlap";
        /** ReminderRecord */
        ReminderRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            targetType: components["schemas"]["TargetType"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            /** Subject */
            subject: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Time */
            time: string;
            /**
             * Fireat
             * Format: date-time
             */
            fireAt: string;
        };
        /**
         * ReportCategory
         * @enum {string}
         */
        ReportCategory: "publisher" | "auxiliary" | "regular" | "special";
        /** ReportHistoryPage */
        ReportHistoryPage: {
            /** Months */
            months: {
                [key: string]: components["schemas"]["MonthCollections"];
            };
            /** Nextbefore */
            nextBefore: string | null;
        };
        /** ReportInput */
        ReportInput: {
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /** Month */
            month: string;
            /** Participated */
            participated: boolean;
            /** Studies */
            studies: number;
            /** Hours */
            hours: number | null;
            /** Credithours */
            creditHours: number | null;
            /** Comment */
            comment: string;
        };
        /** ReportReminderRecord */
        ReportReminderRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Senton
             * Format: date
             */
            sentOn: string;
        };
        /**
         * Right
         * @description An area that an elder may manage.
         * @enum {string}
         */
        Right: "schedules" | "duties" | "shifts" | "territories" | "reports" | "people" | "notices";
        /** RightsInput */
        RightsInput: {
            /** Rights */
            rights: components["schemas"]["Right"][];
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "admin" | "elder" | "publisher";
        /** RoleInput */
        RoleInput: {
            role: components["schemas"]["Role"];
        };
        /** RoomRecord */
        RoomRecord: {
            /** Assigneeid */
            assigneeId: string | null;
            /** Assistantid */
            assistantId: string | null;
        };
        /**
         * RowStatus
         * @enum {string}
         */
        RowStatus: "new" | "matched" | "skipped";
        /** SecondFactorStatus */
        SecondFactorStatus: {
            /** Recoverycodecount */
            recoveryCodeCount: number;
            /** Arepasskeysenabled */
            arePasskeysEnabled: boolean;
            /** Passkeys */
            passkeys: components["schemas"]["PasskeyRecord"][];
        };
        /** ServiceReportRecord */
        ServiceReportRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /** Month */
            month: string;
            /** Countedmonth */
            countedMonth: string;
            category: components["schemas"]["ReportCategory"];
            /** Participated */
            participated: boolean;
            /** Studies */
            studies: number;
            /** Hours */
            hours: number | null;
            /** Credithours */
            creditHours: number | null;
            /** Comment */
            comment: string;
            /** Islate */
            isLate: boolean;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Enteredbyid */
            enteredById: string | null;
        };
        /**
         * ShiftKind
         * @enum {string}
         */
        ShiftKind: "public_witnessing" | "field_service_meeting";
        /** ShiftRepeatRuleRecord */
        ShiftRepeatRuleRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["ShiftKind"];
            /** Location */
            location: string;
            /** Starttime */
            startTime: string;
            /** Endtime */
            endTime: string;
            /** Capacity */
            capacity: number;
            /** Conductorid */
            conductorId: string | null;
            /**
             * Firstdate
             * Format: date
             */
            firstDate: string;
            /** Occurrencecount */
            occurrenceCount: number;
        };
        /** ShiftSignupRecord */
        ShiftSignupRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Slotid
             * Format: uuid
             */
            slotId: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ShiftSlotInput */
        ShiftSlotInput: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Location */
            location: string;
            /** Starttime */
            startTime: string;
            /** Endtime */
            endTime: string;
            /** Capacity */
            capacity: number;
            /** Conductorid */
            conductorId: string | null;
        };
        /** ShiftSlotRecord */
        ShiftSlotRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["ShiftKind"];
            /** Location */
            location: string;
            /** Starttime */
            startTime: string;
            /** Endtime */
            endTime: string;
            /** Capacity */
            capacity: number;
            /** Conductorid */
            conductorId: string | null;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Repeatruleid */
            repeatRuleId: string | null;
        };
        /** SignInInput */
        SignInInput: {
            /** Congregationcode */
            congregationCode: string;
            /** Personalcode */
            personalCode: string;
        };
        /** SignInResult */
        SignInResult: {
            /** Token */
            token: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            role: components["schemas"]["Role"];
            /** Mfapassed */
            mfaPassed: boolean;
            /** Istotpenrolled */
            isTotpEnrolled: boolean;
            /** Haspasskey */
            hasPasskey: boolean;
        };
        /**
         * SkipReason
         * @enum {string}
         */
        SkipReason: "missing_name" | "missing_month" | "invalid_value" | "extra_cells" | "has_left" | "duplicate_row" | "ambiguous_name" | "different_details" | "deactivated" | "unknown_person" | "not_a_publisher" | "month_locked" | "month_out_of_range" | "empty_report" | "contradictory_report";
        /** SyncResponse */
        SyncResponse: {
            /** Cursor */
            cursor: string;
            /** Congregationversion */
            congregationVersion: number;
            /** Isfull */
            isFull: boolean;
            /** Partitions */
            partitions: {
                [key: string]: components["schemas"]["Collections"];
            };
        };
        /** TalkPage */
        TalkPage: {
            /** Talks */
            talks: components["schemas"]["TalkRecord"][];
            /** Hasmore */
            hasMore: boolean;
        };
        /**
         * TalkRecord
         * @description A public or outgoing talk, with the date of its meeting.
         */
        TalkRecord: {
            /**
             * Date
             * Format: date
             */
            date: string;
            part: components["schemas"]["PartRecord"];
        };
        /**
         * TargetType
         * @description The kind of row that an assignment refers to: a part, a duty or a shift slot.
         * @enum {string}
         */
        TargetType: "part" | "duty" | "shift";
        /**
         * TerritoryAction
         * @enum {string}
         */
        TerritoryAction: "assigned" | "worked" | "returned";
        /**
         * TerritoryAssignment
         * @description Assigning a territory that somebody holds also returns it.
         */
        TerritoryAssignment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /**
             * At
             * Format: date
             */
            at: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            action: "assigned";
            /** Dueat */
            dueAt?: string | null;
        };
        /** TerritoryDueDate */
        TerritoryDueDate: {
            /**
             * Dueat
             * Format: date
             */
            dueAt: string;
        };
        /** TerritoryEventRecord */
        TerritoryEventRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Territoryid
             * Format: uuid
             */
            territoryId: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            action: components["schemas"]["TerritoryAction"];
            /**
             * At
             * Format: date
             */
            at: string;
            /** Sequence */
            sequence: number;
        };
        /** TerritoryGeometryRecord */
        TerritoryGeometryRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            polygon: components["schemas"]["GeoJsonPolygon"];
        };
        /**
         * TerritoryImportItem
         * @description One shape of an imported file. It has a `polygon` if it is created, and a `rejection` otherwise.
         */
        TerritoryImportItem: {
            /** Number */
            number: string;
            /** Name */
            name: string;
            polygon: components["schemas"]["GeoJsonPolygon"] | null;
            rejection: components["schemas"]["Rejection"] | null;
            /** Othernumber */
            otherNumber: string | null;
        };
        /** TerritoryImportPreview */
        TerritoryImportPreview: {
            /** Items */
            items: components["schemas"]["TerritoryImportItem"][];
        };
        /** TerritoryInput */
        TerritoryInput: {
            /** Number */
            number: string;
            /** Name */
            name: string;
            polygon: components["schemas"]["GeoJsonPolygon"];
        };
        /** TerritoryRecord */
        TerritoryRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: string;
            /** Name */
            name: string;
            /** Assigneeid */
            assigneeId: string | null;
            /** Assignedat */
            assignedAt: string | null;
            /** Dueat */
            dueAt: string | null;
            /** Lastworkedat */
            lastWorkedAt: string | null;
        };
        /** TerritoryReturn */
        TerritoryReturn: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /**
             * At
             * Format: date
             */
            at: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            action: "returned";
            /** Isworked */
            isWorked: boolean;
        };
        /** TerritoryWork */
        TerritoryWork: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Personid
             * Format: uuid
             */
            personId: string;
            /**
             * At
             * Format: date
             */
            at: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            action: "worked";
        };
        /** TotpConfirmation */
        TotpConfirmation: {
            /** Code */
            code: string;
        };
        /** TotpEnrolment */
        TotpEnrolment: {
            /** Secret */
            secret: string;
            /** Uri */
            uri: string;
        };
        /** UploadedFile */
        UploadedFile: {
            /** Name */
            name: string;
            /** Base64 */
            base64: string;
        };
        /** WriteResult */
        WriteResult: {
            /** Congregationversion */
            congregationVersion: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_changes: {
        parameters: {
            query?: {
                since?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    start_meetings: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewMeetings"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    publish_meetings: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MeetingIds"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_meeting: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    edit_meeting: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MeetingEdit"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unpublish_meeting: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_part: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewPart"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_part: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                part_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    edit_part: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                part_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PartEdit"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    assign_positions: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PositionAssignments"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_talks: {
        parameters: {
            query: {
                before: string;
                outlineNumber?: number | null;
                offset?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TalkPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_duties: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewDuties"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    assign_duties: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DutyAssignments"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reschedule_duty: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                duty_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DutyTiming"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_duty: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                duty_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_shift: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewShiftSlot"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_shift: {
        parameters: {
            query?: {
                includesFollowing?: boolean;
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                slot_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShiftSlotInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_shift: {
        parameters: {
            query?: {
                includesFollowing?: boolean;
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                slot_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_signup: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                slot_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewShiftSignup"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_signup: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                slot_id: string;
                person_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_report_history: {
        parameters: {
            query: {
                before: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportHistoryPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_report: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    file_late_report: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    lock_month: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                month: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MonthTotals"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unlock_month: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                month: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remind_missing_people: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                month: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_enrolment: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                enrolment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EnrolmentInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_enrolment: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                enrolment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_attendance: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                day: string;
                kind: components["schemas"]["MeetingKind"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AttendanceInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_attendance: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                day: string;
                kind: components["schemas"]["MeetingKind"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_notifications_read: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationIds"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_notification_settings: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationSettingsInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_device_token: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceTokenInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_notification_feed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationFeed"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_absence: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewAbsence"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_absence: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                absence_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AbsenceInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_absence: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                absence_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_role: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                person_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoleInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessChange"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_rights: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                person_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RightsInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_second_step: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                person_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessChange"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    erase_person: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                person_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_data: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExportInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Export"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decline_assignment: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeclineInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    withdraw_decline: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                decline_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acknowledge_decline: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                decline_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_audit_entries: {
        parameters: {
            query?: {
                before?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_session: {
        parameters: {
            query?: never;
            header: {
                "x-device-id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_session: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pass_second_step: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MfaInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_second_factor_status: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SecondFactorStatus"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    start_totp_enrolment: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TotpEnrolment"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_totp_enrolment: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TotpConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecoveryCodes"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replace_recovery_codes: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecoveryCodes"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    issue_passkey_challenge: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyChallenge"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_passkey: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewPasskey"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_passkey: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                passkey_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_congregation: {
        parameters: {
            query?: never;
            header: {
                "x-device-id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewCongregation"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedCongregation"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_congregation: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CongregationInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_congregation: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_group: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewGroup"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_group: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                group_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GroupInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_group: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                group_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    move_group_members: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GroupMove"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_people_import: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_people: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_report_import: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_reports: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    post_notice: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewNotice"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_notice: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                notice_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoticeInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_notice: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                notice_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_notice_read: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                notice_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_person: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewPerson"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_person: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                person_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PersonInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deactivate_person: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                person_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reactivate_person: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                person_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_eligibility: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EligibilityChanges"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    issue_personal_codes: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PersonalCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PersonalCodes"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_territory: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewTerritory"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_territory: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                territory_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TerritoryInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_territory: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                territory_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_territory_event: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                territory_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TerritoryAssignment"] | components["schemas"]["TerritoryWork"] | components["schemas"]["TerritoryReturn"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_territory_due_date: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path: {
                territory_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TerritoryDueDate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_territory_import: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UploadedFile"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TerritoryImportPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_territories: {
        parameters: {
            query?: {
                baseVersion?: number;
            };
            header?: {
                "idempotency-key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UploadedFile"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
