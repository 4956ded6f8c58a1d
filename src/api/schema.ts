// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check Health */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/server": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Server Info */
        get: operations["get_server_info"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Code */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Code */
        post: operations["verify_code"];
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
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["update_profile"];
        trace?: never;
    };
    "/me/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Profile Photo */
        put: operations["update_profile_photo"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Blocked Users */
        get: operations["list_blocked_users"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block User */
        put: operations["block_user"];
        post?: never;
        /** Unblock User */
        delete: operations["unblock_user"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Communities */
        get: operations["list_communities"];
        put?: never;
        /** Create Community */
        post: operations["create_community"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Community */
        get: operations["get_community"];
        put?: never;
        post?: never;
        /** Delete Sub Community */
        delete: operations["delete_sub_community"];
        options?: never;
        head?: never;
        /** Update Community */
        patch: operations["update_community"];
        trace?: never;
    };
    "/communities/{community_id}/sub-communities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Sub Community */
        post: operations["create_sub_community"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/invite-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace Invite Code */
        post: operations["replace_invite_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/cover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Cover */
        put: operations["set_cover"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/checklist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Checklist */
        get: operations["get_checklist"];
        put?: never;
        post?: never;
        /** Dismiss Checklist */
        delete: operations["dismiss_checklist"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/invite-code/print": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Print Invitation Poster */
        get: operations["print_invitation_poster"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Preview Invite */
        get: operations["preview_invite"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{code}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Invite */
        post: operations["accept_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Archive Sub Community */
        put: operations["archive_sub_community"];
        post?: never;
        /** Restore Sub Community */
        delete: operations["restore_sub_community"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join Sub Community */
        post: operations["join_sub_community"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Members */
        get: operations["list_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/members/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add Sub Community Member */
        put: operations["add_sub_community_member"];
        post?: never;
        /** Remove Member */
        delete: operations["remove_member"];
        options?: never;
        head?: never;
        /** Change Role */
        patch: operations["change_role"];
        trace?: never;
    };
    "/communities/{community_id}/join-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Join Requests */
        get: operations["list_join_requests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/join-requests/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve Join Requests */
        post: operations["approve_join_requests"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/join-requests/{user_id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve Join Request */
        post: operations["approve_join_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/join-requests/{user_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline Join Request */
        post: operations["decline_join_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/join-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Own Join Requests */
        get: operations["list_own_join_requests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/join-requests/{community_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw Join Request */
        delete: operations["withdraw_join_request"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/roster": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Roster Entries */
        get: operations["list_roster_entries"];
        put?: never;
        /** Create Roster Entry */
        post: operations["create_roster_entry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/roster/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Roster Summary */
        get: operations["get_roster_summary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/roster/own-entry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Own Roster Entry */
        get: operations["get_own_roster_entry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/roster/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Roster */
        get: operations["export_roster"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/roster/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Roster Invitations */
        post: operations["send_roster_invitations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/roster-entries/{entry_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Roster Entry */
        get: operations["get_roster_entry"];
        /** Update Roster Entry */
        put: operations["update_roster_entry"];
        post?: never;
        /** Remove Roster Entry */
        delete: operations["remove_roster_entry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/roster-entries/{entry_id}/designation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Designate Household Voter */
        put: operations["designate_household_voter"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/roster/import-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Roster Import */
        post: operations["preview_roster_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/roster/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Roster */
        post: operations["import_roster"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/roster-entries/{entry_id}/user": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Link Roster Entry */
        put: operations["link_roster_entry"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/roster-matches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Roster Matches */
        get: operations["list_roster_matches"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/roster-matches/{entry_id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Roster Match */
        post: operations["confirm_roster_match"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/roster-matches/{entry_id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject Roster Match */
        post: operations["reject_roster_match"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/announcements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Announcements */
        get: operations["list_announcements"];
        put?: never;
        /** Create Announcement */
        post: operations["create_announcement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{announcement_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Announcement */
        get: operations["get_announcement"];
        /** Update Announcement */
        put: operations["update_announcement"];
        post?: never;
        /** Delete Announcement */
        delete: operations["delete_announcement"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{announcement_id}/versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Announcement Versions */
        get: operations["list_announcement_versions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/deleted-announcements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Deleted Announcements */
        get: operations["list_deleted_announcements"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deleted-announcements/{announcement_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Deleted Announcement */
        get: operations["get_deleted_announcement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{announcement_id}/seen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark Announcement Seen */
        put: operations["mark_announcement_seen"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{announcement_id}/acknowledgement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Acknowledge Announcement */
        put: operations["acknowledge_announcement"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{announcement_id}/recipients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Recipients */
        get: operations["list_recipients"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{announcement_id}/reminder": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Announcement Reminder */
        post: operations["send_announcement_reminder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{announcement_id}/reminder-reach": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Reminder Reach */
        get: operations["get_reminder_reach"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{announcement_id}/print": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Print Announcement */
        get: operations["print_announcement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/announcements/{announcement_id}/unacknowledged/print": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Print Unacknowledged List */
        get: operations["print_unacknowledged_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/polls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Polls */
        get: operations["list_polls"];
        put?: never;
        /** Create Poll */
        post: operations["create_poll"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/electorates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Electorate Sizes */
        get: operations["get_electorate_sizes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Poll */
        get: operations["get_poll"];
        /** Update Poll */
        put: operations["update_poll"];
        post?: never;
        /**
         * Delete Vote
         * @description Delete a meeting's unopened poll, with its amendments.
         */
        delete: operations["delete_vote"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/addenda": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Publish Addendum */
        post: operations["publish_addendum"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close Poll */
        post: operations["close_poll"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Poll */
        post: operations["cancel_poll"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/outcome": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Publish Outcome */
        put: operations["publish_outcome"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/own-voters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Own Voters */
        get: operations["list_own_voters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/ballot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Own Ballot */
        get: operations["get_own_ballot"];
        /** Cast Ballot */
        put: operations["cast_ballot"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Results */
        get: operations["get_results"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/votes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Named Votes */
        get: operations["list_named_votes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Poll Comments */
        get: operations["list_poll_comments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/ballots.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Ballots */
        get: operations["export_ballots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/ballots.blt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Ranked Ballots */
        get: operations["export_ranked_ballots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/print": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Render Poll Record */
        get: operations["render_poll_record"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/voters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Voters */
        get: operations["list_voters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/voters/{voter_id}/paper-ballot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue Paper Ballot */
        post: operations["issue_paper_ballot"];
        /** Revoke Paper Ballot */
        delete: operations["revoke_paper_ballot"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/paper-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Paper Count */
        get: operations["get_paper_count"];
        /** Enter Papers */
        put: operations["enter_papers"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/paper-count/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Papers */
        post: operations["confirm_papers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/blank-ballot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Print Blank Ballot */
        get: operations["print_blank_ballot"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Threads */
        get: operations["list_threads"];
        put?: never;
        /** Create Thread */
        post: operations["create_thread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/mute": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Own Mute */
        get: operations["get_own_mute"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{thread_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Thread */
        get: operations["get_thread"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit Thread */
        patch: operations["edit_thread"];
        trace?: never;
    };
    "/threads/{thread_id}/read-marker": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark Thread Read */
        put: operations["mark_thread_read"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{thread_id}/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Subscription */
        put: operations["set_subscription"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{thread_id}/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Posts */
        get: operations["list_posts"];
        put?: never;
        /** Create Post */
        post: operations["create_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{post_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Post */
        delete: operations["delete_post"];
        options?: never;
        head?: never;
        /** Edit Post */
        patch: operations["edit_post"];
        trace?: never;
    };
    "/posts/{post_id}/reactions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Reactions */
        get: operations["list_reactions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{post_id}/reactions/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add Reaction */
        put: operations["add_reaction"];
        post?: never;
        /** Remove Reaction */
        delete: operations["remove_reaction"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Events */
        get: operations["list_events"];
        put?: never;
        /** Create Event */
        post: operations["create_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Event */
        get: operations["get_event"];
        /** Update Event */
        put: operations["update_event"];
        post?: never;
        /** Delete Event */
        delete: operations["delete_event"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Event */
        post: operations["cancel_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/recurrence-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Recurrence */
        post: operations["preview_recurrence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/rsvp": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Rsvp */
        put: operations["set_rsvp"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/waitlist-entry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Join Waitlist
         * @description A party that fits is going at once. An RSVP of `maybe` or `no` leaves the waitlist.
         */
        put: operations["join_waitlist"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/attendees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Attendees */
        get: operations["list_attendees"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/attendees.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Attendees */
        get: operations["export_attendees"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/unanswered-members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Unanswered Members */
        get: operations["list_unanswered_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/reminder": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Missing Rsvps */
        post: operations["request_missing_rsvps"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/reminder-reach": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Rsvp Reminder Reach */
        get: operations["get_rsvp_reminder_reach"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/tasks/{task_id}/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Create Task Signup */
        put: operations["create_task_signup"];
        post?: never;
        /** Delete Task Signup */
        delete: operations["delete_task_signup"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Event */
        get: operations["export_event"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Calendar */
        get: operations["export_calendar"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/calendar-feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Calendar Feed */
        get: operations["get_calendar_feed"];
        put?: never;
        /** Create Calendar Feed */
        post: operations["create_calendar_feed"];
        /** Revoke Calendar Feed */
        delete: operations["revoke_calendar_feed"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendar-feeds/{token}.ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read Calendar Feed */
        get: operations["read_calendar_feed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{event_id}/meeting": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Meeting */
        put: operations["save_meeting"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Meeting */
        get: operations["get_meeting"];
        put?: never;
        post?: never;
        /** Delete Meeting */
        delete: operations["delete_meeting"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/notice": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Meeting Notice */
        post: operations["send_meeting_notice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Meeting */
        post: operations["start_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/chair": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set Meeting Chair
         * @description Name the caller as the chair, instead of the organizer who started the meeting.
         */
        put: operations["set_meeting_chair"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/current-item": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Current Item */
        put: operations["set_current_item"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End Meeting */
        post: operations["end_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Agenda Item */
        post: operations["create_agenda_item"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agenda-items/{item_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Agenda Item */
        get: operations["get_agenda_item"];
        /** Update Agenda Item */
        put: operations["update_agenda_item"];
        post?: never;
        /** Delete Agenda Item */
        delete: operations["delete_agenda_item"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agenda-items/{item_id}/position": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Move Agenda Item */
        put: operations["move_agenda_item"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agenda-items/{item_id}/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Agenda Note */
        post: operations["create_agenda_note"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agenda-notes/{note_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Agenda Note */
        put: operations["update_agenda_note"];
        post?: never;
        /** Delete Agenda Note */
        delete: operations["delete_agenda_note"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agenda-items/{item_id}/polls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Item Poll */
        post: operations["create_item_poll"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/amendments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Amendment */
        post: operations["create_amendment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/open": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Open Vote */
        post: operations["open_vote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/show-of-hands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Show Of Hands */
        post: operations["record_show_of_hands"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/check-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Check In With Code
         * @description The new counts follow on the socket.
         */
        post: operations["check_in_with_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Participants */
        get: operations["list_participants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/attendance/{voter_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Participant */
        get: operations["get_participant"];
        /** Check In Person */
        put: operations["check_in_person"];
        post?: never;
        /** Check Out Person */
        delete: operations["check_out_person"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/attendance/{voter_id}/designation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Designate Meeting Voter */
        put: operations["designate_meeting_voter"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/proxies/{voter_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Assign Proxy */
        put: operations["assign_proxy"];
        post?: never;
        /** Revoke Proxy */
        delete: operations["revoke_proxy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/proxies/{voter_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Proxy */
        post: operations["accept_proxy"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/minutes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Final Minutes */
        get: operations["list_final_minutes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/minutes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Minutes */
        get: operations["get_minutes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/minutes/attendees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Recorded Attendees */
        get: operations["list_recorded_attendees"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/minutes/print": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Render Minutes */
        get: operations["render_minutes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/minutes/finalize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Finalize Minutes */
        post: operations["finalize_minutes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/minutes/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add Minutes Correction */
        post: operations["add_minutes_correction"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload File */
        post: operations["upload_file"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/seen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark Files Seen */
        put: operations["mark_files_seen"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{file_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download File */
        get: operations["download_file"];
        put?: never;
        post?: never;
        /** Delete File */
        delete: operations["delete_file"];
        options?: never;
        head?: never;
        /** Update File */
        patch: operations["update_file"];
        trace?: never;
    };
    "/files/{file_id}/metadata": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get File Metadata */
        get: operations["get_file_metadata"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Files */
        get: operations["list_files"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/file-store": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get File Store */
        get: operations["get_file_store"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/directories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Directory */
        post: operations["create_directory"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/directories/{directory_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Directory */
        delete: operations["delete_directory"];
        options?: never;
        head?: never;
        /** Move Directory */
        patch: operations["move_directory"];
        trace?: never;
    };
    "/images": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Image */
        post: operations["upload_image"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/images/{image_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Image */
        get: operations["download_image"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/images/{image_id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Thumbnail */
        get: operations["download_thumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/pins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Pins */
        get: operations["list_pins"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/pins/{pin_type}/{item_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Pin Item */
        put: operations["pin_item"];
        post?: never;
        /** Unpin Item */
        delete: operations["unpin_item"];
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
        get?: never;
        put?: never;
        /** Create Report */
        post: operations["create_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/polls/{poll_id}/comment-targets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Register Comment Target */
        post: operations["register_comment_target"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Reported Items */
        get: operations["list_reported_items"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/appeals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Appealed Actions */
        get: operations["list_appealed_actions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/moderation-actions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Moderation Actions */
        get: operations["list_moderation_actions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/moderation-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Queue Items */
        get: operations["count_queue_items"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/members/{user_id}/mutes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Member Mutes */
        get: operations["get_member_mutes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/moderation-actions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Own Moderation Actions */
        get: operations["list_own_moderation_actions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation-actions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Moderation Action */
        post: operations["create_moderation_action"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation-actions/{action_id}/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reverse Moderation Action */
        post: operations["reverse_moderation_action"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation-actions/{action_id}/appeal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Appeal */
        post: operations["create_appeal"];
        delete?: never;
        options?: never;
        head?: never;
        /** Decide Appeal */
        patch: operations["decide_appeal"];
        trace?: never;
    };
    "/links/unsubscribe/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Unsubscribe Page
         * @description Only asks, because mail scanners fetch every link.
         */
        get: operations["get_unsubscribe_page"];
        put?: never;
        /**
         * Unsubscribe From Email Alerts
         * @description The target of the page's form and of one-click unsubscription (RFC 8058).
         */
        post: operations["unsubscribe_from_email_alerts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Notifications */
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Unread Notifications */
        get: operations["count_unread_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark All Notifications Read */
        put: operations["mark_all_notifications_read"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{notification_id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark Notification Read */
        put: operations["mark_notification_read"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/notification-preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Notification Preferences */
        get: operations["list_notification_preferences"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/notification-preferences/{category}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Notification Preference */
        put: operations["set_notification_preference"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/quiet-hours": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Quiet Hours */
        get: operations["get_quiet_hours"];
        /** Set Quiet Hours */
        put: operations["set_quiet_hours"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/email-alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Email Alerts */
        get: operations["get_email_alerts"];
        /** Set Email Alerts */
        put: operations["set_email_alerts"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/device-token": {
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
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Dashboard */
        get: operations["get_dashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard/communities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Community Overviews */
        get: operations["list_community_overviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Community */
        get: operations["search_community"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/languages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Member Languages */
        get: operations["list_member_languages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Preview Deletion */
        get: operations["preview_deletion"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Deletion */
        post: operations["request_deletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Personal Data */
        get: operations["export_personal_data"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/communities/{community_id}/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Community Records */
        get: operations["export_community_records"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/links/invite/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open Invite Link */
        get: operations["open_invite_link"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/links/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Open Sign In Link
         * @description The page reads `email` and `code` from the URL fragment. In the query, they redirect.
         */
        get: operations["open_sign_in_link"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/links/open": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open Server Link */
        get: operations["open_server_link"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/links/check-in/{meeting_id}/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open Check In Link */
        get: operations["open_check_in_link"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/links/{content_type}/{content_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open Content Link */
        get: operations["open_content_link"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/about/{page}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get About Page */
        get: operations["get_about_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export interface webhooks {
    socket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange Socket Messages
         * @description On the WebSocket `/socket`, the client authenticates and then sends its subscriptions.
         */
        post: operations["exchange_socket_messagessocket_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export interface components {
    schemas: {
        /**
         * AboutPage
         * @enum {string}
         */
        AboutPage: "privacy" | "terms" | "contact" | "account-deletion";
        /** Acknowledgement */
        Acknowledgement: {
            /**
             * Announcementid
             * Format: uuid
             */
            announcementId: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Version */
            version: number;
        };
        /** AcknowledgementCountsEvent */
        AcknowledgementCountsEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Type
             * @default acknowledgement.created
             * @constant
             */
            type: "acknowledgement.created";
            counts: components["schemas"]["AcknowledgementProgress"];
        };
        /** AcknowledgementProgress */
        AcknowledgementProgress: {
            /** Acknowledgedcount */
            acknowledgedCount: number;
            /** Recipientcount */
            recipientCount: number;
        };
        /** ActionCreate */
        ActionCreate: {
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            targetType: components["schemas"]["TargetType"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            /**
             * Action
             * @enum {string}
             */
            action: "dismiss" | "hide" | "mute" | "hide_and_mute";
            /**
             * Mutedays
             * @default 1
             * @enum {integer}
             */
            muteDays: 1 | 7 | 30;
            /** @description For a hide. Defaults to the most frequent reason of the reports. */
            reason?: components["schemas"]["ReportReason"] | null;
        };
        /** ActionResponse */
        ActionResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            action: components["schemas"]["ActionType"];
            targetType: components["schemas"]["TargetType"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            target: components["schemas"]["Target"] | null;
            affectedUser: components["schemas"]["UserSummary"] | null;
            /** @description Null for a viewer who is not a moderator. */
            moderator: components["schemas"]["UserSummary"] | null;
            /** Isautomatic */
            isAutomatic: boolean;
            /**
             * Isowncase
             * @description A sole organizer decided a case about themselves.
             */
            isOwnCase: boolean;
            /**
             * Issuperseded
             * @description A later hide or mute has replaced it.
             */
            isSuperseded: boolean;
            reason: components["schemas"]["ReportReason"] | null;
            /** Until */
            until: string | null;
            /** @description A mute that applies whatever becomes of this one. */
            otherMute: components["schemas"]["CommunityMute"] | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Reversedat */
            reversedAt: string | null;
            appeal: components["schemas"]["AppealResponse"] | null;
            appealRestriction: components["schemas"]["AppealRestriction"] | null;
            /** Canappeal */
            canAppeal: boolean;
            /** Canreverse */
            canReverse: boolean;
            /** Canupholdappeal */
            canUpholdAppeal: boolean;
            /** Canreverseappeal */
            canReverseAppeal: boolean;
        };
        /**
         * ActionType
         * @enum {string}
         */
        ActionType: "hide" | "mute" | "restore" | "unmute" | "dismiss";
        /** Addendum */
        Addendum: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Text */
            text: string;
            author: components["schemas"]["UserSummary"] | null;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
        };
        /** AddendumCreate */
        AddendumCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** Text */
            text: string;
        };
        /** Agenda */
        Agenda: {
            status: components["schemas"]["MeetingStatus"];
            /** Currentitemid */
            currentItemId: string | null;
            /** Items */
            items: components["schemas"]["AgendaItemSummary"][];
        };
        /** AgendaEvent */
        AgendaEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Type
             * @default agenda.changed
             * @constant
             */
            type: "agenda.changed";
            agenda: components["schemas"]["Agenda"];
            /** @description Set while the dashboard lists the meeting. */
            summary: components["schemas"]["MeetingSummary"] | null;
        };
        /** AgendaItemCreate */
        AgendaItemCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** Title */
            title: string;
            /**
             * Body
             * @default
             */
            body: string;
            /** Attachmentids */
            attachmentIds?: string[];
        };
        /** AgendaItemDetail */
        AgendaItemDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Meetingid
             * Format: uuid
             */
            meetingId: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Attachments */
            attachments: components["schemas"]["FileMetadata"][];
            /**
             * Notes
             * @description Empty for a member until the minutes are final.
             */
            notes: components["schemas"]["NoteResponse"][];
        };
        /** AgendaItemSummary */
        AgendaItemSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Attachmentcount */
            attachmentCount: number;
            /**
             * Votes
             * @description Each motion follows its amendments.
             */
            votes: components["schemas"]["VoteSummary"][];
        };
        /** AgendaItemUpdate */
        AgendaItemUpdate: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            /** Title */
            title: string;
            /**
             * Body
             * @default
             */
            body: string;
            /** Attachmentids */
            attachmentIds?: string[];
            /** Removedattachmentids */
            removedAttachmentIds?: string[];
        };
        /**
         * AmendmentCreate
         * @description The motion's whole new wording.
         */
        AmendmentCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** Question */
            question: string;
            /**
             * Description
             * @default
             */
            description: string;
        };
        /** AnnouncementCreate */
        AnnouncementCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** @description If omitted, a new item is Markdown and an edit keeps the format. */
            textFormat?: components["schemas"]["TextFormat"] | null;
            /**
             * Translations
             * @description An edit keeps a language that is omitted. Null removes it.
             */
            translations?: {
                [key: string]: components["schemas"]["AnnouncementTranslationRequest"] | null;
            } | null;
            /**
             * Imageids
             * @description All images, in display order. An edit without it changes none.
             */
            imageIds?: string[] | null;
            /**
             * Imagedescriptions
             * @description For screen readers.
             */
            imageDescriptions?: components["schemas"]["ImageDescription"][];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /**
             * Requiresack
             * @default false
             */
            requiresAck: boolean;
            /** Attachmentids */
            attachmentIds?: string[];
        };
        /** AnnouncementDeletion */
        AnnouncementDeletion: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            deletedBy: components["schemas"]["UserSummary"] | null;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
        };
        /** AnnouncementDetail */
        AnnouncementDetail: {
            textFormat: components["schemas"]["TextFormat"];
            /** @description The viewer's language, if the item's text fields hold a translation. */
            translationLanguage: components["schemas"]["Language"] | null;
            /** @description Null if the item's text fields hold the original. */
            original: components["schemas"]["AnnouncementTextResponse"] | null;
            /** Translations */
            translations: {
                [key: string]: components["schemas"]["AnnouncementTranslation"];
            };
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Title */
            title: string;
            /** Excerpt */
            excerpt: string;
            /** Images */
            images: components["schemas"]["ImageResponse"][];
            author: components["schemas"]["UserSummary"] | null;
            status: components["schemas"]["AnnouncementStatus"];
            /** Requiresack */
            requiresAck: boolean;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            /** Editedat */
            editedAt: string | null;
            /** Isseen */
            isSeen: boolean;
            /** Acknowledgedat */
            acknowledgedAt: string | null;
            /** @description Only for organizers. */
            progress: components["schemas"]["AcknowledgementProgress"] | null;
            authorRole: components["schemas"]["Role"];
            /** Body */
            body: string;
            /** Attachments */
            attachments: components["schemas"]["FileMetadata"][];
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /**
             * Meetingid
             * @description Set in a meeting's notice.
             */
            meetingId?: string | null;
            /** Replycount */
            replyCount: number;
            /** Isown */
            isOwn: boolean;
            /** Canmanage */
            canManage: boolean;
            /** Canremind */
            canRemind: boolean;
            /**
             * Hasacknowledgedversions
             * @description Whether anyone has ever acknowledged it.
             */
            hasAcknowledgedVersions: boolean;
            /**
             * Hasearlierversions
             * @description Whether an acknowledged text was edited.
             */
            hasEarlierVersions: boolean;
            /**
             * Isacknowledgementoutdated
             * @description Whether the viewer acknowledged an earlier text.
             */
            isAcknowledgementOutdated: boolean;
            /**
             * Outdatedacknowledgementcount
             * @description Only for organizers.
             */
            outdatedAcknowledgementCount: number | null;
        };
        /**
         * AnnouncementStatus
         * @enum {string}
         */
        AnnouncementStatus: "published" | "hidden";
        /** AnnouncementSummary */
        AnnouncementSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Title */
            title: string;
            /** Excerpt */
            excerpt: string;
            /** Images */
            images: components["schemas"]["ImageResponse"][];
            author: components["schemas"]["UserSummary"] | null;
            status: components["schemas"]["AnnouncementStatus"];
            /** Requiresack */
            requiresAck: boolean;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            /** Editedat */
            editedAt: string | null;
            /** Isseen */
            isSeen: boolean;
            /** Acknowledgedat */
            acknowledgedAt: string | null;
            /** @description Only for organizers. */
            progress: components["schemas"]["AcknowledgementProgress"] | null;
        };
        /** AnnouncementTextResponse */
        AnnouncementTextResponse: {
            /** Title */
            title: string;
            /** Body */
            body: string;
        };
        /** AnnouncementTranslation */
        AnnouncementTranslation: {
            /**
             * Isoutdated
             * @description If true, its readers get the original.
             */
            isOutdated: boolean;
            /** Title */
            title: string;
            /** Body */
            body: string;
        };
        /** AnnouncementTranslationRequest */
        AnnouncementTranslationRequest: {
            /**
             * Matchesoriginal
             * @description Whether it translates the original of this request. If omitted, a changed translation does, and an unchanged one becomes outdated when the original changes.
             */
            matchesOriginal?: boolean | null;
            /** Title */
            title: string;
            /** Body */
            body: string;
        };
        /**
         * AnnouncementUpdate
         * @description An attachment that neither list names is kept: another organizer may have just added it.
         */
        AnnouncementUpdate: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            /** @description If omitted, a new item is Markdown and an edit keeps the format. */
            textFormat?: components["schemas"]["TextFormat"] | null;
            /**
             * Translations
             * @description An edit keeps a language that is omitted. Null removes it.
             */
            translations?: {
                [key: string]: components["schemas"]["AnnouncementTranslationRequest"] | null;
            } | null;
            /**
             * Imageids
             * @description All images, in display order. An edit without it changes none.
             */
            imageIds?: string[] | null;
            /**
             * Imagedescriptions
             * @description For screen readers.
             */
            imageDescriptions?: components["schemas"]["ImageDescription"][];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /**
             * Requiresack
             * @default false
             */
            requiresAck: boolean;
            /** Attachmentids */
            attachmentIds?: string[];
            /**
             * Editid
             * Format: uuid
             * @description A retry with this id and content has no effect.
             */
            editId?: string;
            /** Removedattachmentids */
            removedAttachmentIds?: string[];
            /**
             * Resetacknowledgements
             * @default false
             */
            resetAcknowledgements: boolean;
        };
        /** AnnouncementVersionResponse */
        AnnouncementVersionResponse: {
            /** Version */
            version: number;
            /** Title */
            title: string;
            /** Body */
            body: string;
            textFormat: components["schemas"]["TextFormat"];
            /** Translations */
            translations: {
                [key: string]: components["schemas"]["AnnouncementTextResponse"];
            };
            /** Attachmentnames */
            attachmentNames: string[];
            /** Images */
            images: components["schemas"]["ImageResponse"][];
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
            /** Iscurrent */
            isCurrent: boolean;
            /** Isacknowledgedbyviewer */
            isAcknowledgedByViewer: boolean;
        };
        /** AppealCreate */
        AppealCreate: {
            /** Text */
            text: string;
        };
        /** AppealDecision */
        AppealDecision: {
            /**
             * Status
             * @description upheld: the action stands.
             * @enum {string}
             */
            status: "upheld" | "reversed";
        };
        /** AppealResponse */
        AppealResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Text */
            text: string;
            status: components["schemas"]["AppealStatus"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Decidedat */
            decidedAt: string | null;
        };
        /**
         * AppealRestriction
         * @description Why a moderator cannot take one or both decisions on a pending appeal.
         * @enum {string}
         */
        AppealRestriction: "own_case" | "own_decision" | "upholding_requires_organizer";
        /**
         * AppealStatus
         * @enum {string}
         */
        AppealStatus: "pending" | "upheld" | "reversed";
        /** ApprovalAnswer */
        ApprovalAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "approval";
            /** Optionids */
            optionIds: string[];
        };
        /** ApprovalConfig */
        ApprovalConfig: {
            /**
             * Seatcount
             * @default 1
             */
            seatCount: number;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "approval";
        };
        /**
         * AttendanceCounts
         * @description The current counts. After the end, they cover every voter who took part at some time.
         */
        AttendanceCounts: {
            /**
             * Presentcount
             * @description Excludes proxyCount.
             */
            presentCount: number;
            /** Proxycount */
            proxyCount: number;
            /** Eligiblecount */
            eligibleCount: number;
            /**
             * Quorumreached
             * @description Null if the meeting has no quorum.
             */
            quorumReached: boolean | null;
            /**
             * Withoutaccountcount
             * @description The counted votes that no account can cast.
             */
            withoutAccountCount: number;
        };
        /** AttendanceCountsEvent */
        AttendanceCountsEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Type
             * @default attendance.changed
             * @constant
             */
            type: "attendance.changed";
            counts: components["schemas"]["AttendanceCounts"];
        };
        /**
         * AttendanceRole
         * @enum {string}
         */
        AttendanceRole: "voter" | "represented" | "non_voter";
        /** Attendee */
        Attendee: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Photoid */
            photoId?: string | null;
            /**
             * Guestcount
             * @default 0
             */
            guestCount: number;
        };
        /** AuthenticationMessage */
        AuthenticationMessage: {
            /** @description Defaults to the account's. */
            language?: components["schemas"]["Language"] | null;
            /**
             * Watches
             * @description Null receives every counter.
             */
            watches?: components["schemas"]["Watch"][] | null;
            /** Token */
            token: string;
            /**
             * Dataageseconds
             * @description The time since the client's data was last known to be current.
             */
            dataAgeSeconds?: number | null;
        };
        /** BallotReceipt */
        BallotReceipt: {
            /**
             * Answer
             * @description Null before voting and after an anonymous poll ends.
             */
            answer: (components["schemas"]["SingleChoiceAnswer"] | components["schemas"]["MotionAnswer"] | components["schemas"]["MultipleChoiceAnswer"] | components["schemas"]["ApprovalAnswer"] | components["schemas"]["RankedAnswer"] | components["schemas"]["ScoringAnswer"] | components["schemas"]["LikertAnswer"] | components["schemas"]["DateAnswer"] | components["schemas"]["BudgetAnswer"] | components["schemas"]["FeedbackAnswer"] | components["schemas"]["OpenTextAnswer"] | components["schemas"]["EstimateAnswer"]) | null;
            /**
             * Readalertcount
             * @description The voter's alerts that this ballot marked as read.
             */
            readAlertCount: number;
        };
        /** BallotRequest */
        BallotRequest: {
            /**
             * Voterid
             * @description A voter whose proxy the user holds. Null is the user.
             */
            voterId?: string | null;
            /** Answer */
            answer: components["schemas"]["SingleChoiceAnswer"] | components["schemas"]["MotionAnswer"] | components["schemas"]["MultipleChoiceAnswer"] | components["schemas"]["ApprovalAnswer"] | components["schemas"]["RankedAnswer"] | components["schemas"]["ScoringAnswer"] | components["schemas"]["LikertAnswer"] | components["schemas"]["DateAnswer"] | components["schemas"]["BudgetAnswer"] | components["schemas"]["FeedbackAnswer"] | components["schemas"]["OpenTextAnswer"] | components["schemas"]["EstimateAnswer"];
            /**
             * Pollrevision
             * @description The revision that the voter saw. A newer one refuses the ballot.
             */
            pollRevision?: number | null;
        };
        /** BudgetAnswer */
        BudgetAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "budget";
            /** Points */
            points: {
                [key: string]: number;
            };
        };
        /** BudgetConfig */
        BudgetConfig: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "budget";
            /** Total */
            total: number;
        };
        /** BudgetTally */
        BudgetTally: {
            /**
             * Winnerids
             * @description Several ids are a tie. Empty if nothing won.
             */
            winnerIds: string[];
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "budget";
            /** Points */
            points: {
                [key: string]: number;
            };
            /** Totalpoints */
            totalPoints: number;
        };
        /** BulkApproval */
        BulkApproval: {
            /** Userids */
            userIds: string[];
        };
        /** BulkApprovalResult */
        BulkApprovalResult: {
            /**
             * Approvedcount
             * @description Excludes requests that were already handled.
             */
            approvedCount: number;
        };
        /** CalendarFeedResponse */
        CalendarFeedResponse: {
            /** Url */
            url: string | null;
        };
        /** CheckInCode */
        CheckInCode: {
            /** Code */
            code: string;
            /** Url */
            url: string;
        };
        /** CheckInRequest */
        CheckInRequest: {
            /** Code */
            code: string;
        };
        /**
         * Checklist
         * @description The first steps in a new community.
         */
        Checklist: {
            /** Hascover */
            hasCover: boolean;
            /** Hasmembers */
            hasMembers: boolean;
            /** Hasannouncement */
            hasAnnouncement: boolean;
            /** Haspoll */
            hasPoll: boolean;
        };
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** @description Language of the e-mail. Defaults to the account's language. */
            locale?: components["schemas"]["Language"] | null;
        };
        /** CodeRequestResponse */
        CodeRequestResponse: {
            /** Expiresinseconds */
            expiresInSeconds: number;
        };
        /** CodeVerification */
        CodeVerification: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
        };
        /** CommentPage */
        CommentPage: {
            /** Items */
            items: components["schemas"]["PollComment"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Hashiddentexts
             * @description Moderation has removed texts from this poll.
             */
            hasHiddenTexts: boolean;
        };
        /** CommentTargetCreate */
        CommentTargetCreate: {
            /** Text */
            text: string;
        };
        /** CommentTargetResponse */
        CommentTargetResponse: {
            /**
             * Targetid
             * Format: uuid
             * @description For a report or an action with targetType=comment.
             */
            targetId: string;
        };
        /** CommunityCreate */
        CommunityCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** Name */
            name: string;
            /**
             * Description
             * @default
             */
            description: string;
            /** @default en */
            language: components["schemas"]["Language"];
            /**
             * Requiresapproval
             * @default false
             */
            requiresApproval: boolean;
            /**
             * Joinquestion
             * @default
             */
            joinQuestion: string;
        };
        /** CommunityMute */
        CommunityMute: {
            /**
             * Actionid
             * Format: uuid
             */
            actionId: string;
            /**
             * Communityid
             * Format: uuid
             * @description Where it was imposed. It also applies below.
             */
            communityId: string;
            /**
             * Until
             * Format: date-time
             */
            until: string;
        };
        /**
         * CommunityOverview
         * @description What awaits the viewer in a root community and those below it.
         */
        CommunityOverview: {
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Unacknowledgedcount */
            unacknowledgedCount: number;
            /** Pollcount */
            pollCount: number;
            /** Reviewcount */
            reviewCount: number;
            nextEvent: components["schemas"]["EventSummary"] | null;
            /**
             * Firststaff
             * @description Some of the organizers and moderators.
             */
            firstStaff: components["schemas"]["UserSummary"][];
        };
        /** CommunityResponse */
        CommunityResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /** Parentid */
            parentId: string | null;
            /**
             * Rootid
             * Format: uuid
             */
            rootId: string;
            /** Name */
            name: string;
            /** Description */
            description: string;
            /** @description Null until an organizer chooses one. */
            cover?: components["schemas"]["Cover"] | null;
            /**
             * Haschecklist
             * @description Only for the community's creator.
             * @default false
             */
            hasChecklist: boolean;
            language: components["schemas"]["Language"];
            /**
             * Membercount
             * @description Null if the viewer may see only the name.
             */
            memberCount: number | null;
            /** Requiresapproval */
            requiresApproval: boolean;
            /** Joinquestion */
            joinQuestion: string;
            /** Isopen */
            isOpen: boolean;
            /** Isarchived */
            isArchived: boolean;
            /** Memberscanupload */
            membersCanUpload: boolean;
            /** Calendarfeedenabled */
            calendarFeedEnabled: boolean;
            /** Emailincludestext */
            emailIncludesText: boolean;
            /**
             * Invitecode
             * @description Only for organizers of a root community.
             */
            inviteCode: string | null;
            /** Inviteexpiresat */
            inviteExpiresAt: string | null;
            /** @description The viewer's role. Null if they are not a member. */
            role: components["schemas"]["Role"] | null;
            /** Canjoin */
            canJoin: boolean;
            /** Canpublish */
            canPublish: boolean;
            /** Canupload */
            canUpload: boolean;
            /** Canmoderate */
            canModerate: boolean;
            /** Canmanage */
            canManage: boolean;
            /** Canaddsubcommunity */
            canAddSubCommunity: boolean;
        };
        /** CommunityUpdate */
        CommunityUpdate: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            /** Name */
            name?: string | null;
            /** Description */
            description?: string | null;
            language?: components["schemas"]["Language"] | null;
            /** Requiresapproval */
            requiresApproval?: boolean | null;
            /** Joinquestion */
            joinQuestion?: string | null;
            /** Isopen */
            isOpen?: boolean | null;
            /** Memberscanupload */
            membersCanUpload?: boolean | null;
            /** Calendarfeedenabled */
            calendarFeedEnabled?: boolean | null;
            /** Emailincludestext */
            emailIncludesText?: boolean | null;
        };
        /**
         * Cover
         * @description Exactly one field is set.
         */
        Cover: {
            scene?: components["schemas"]["CoverScene"] | null;
            /** Imageid */
            imageId?: string | null;
        };
        /**
         * CoverRequest
         * @description A scene or an uploaded image. With neither, the cover is removed.
         */
        CoverRequest: {
            scene?: components["schemas"]["CoverScene"] | null;
            /** Imageid */
            imageId?: string | null;
        };
        /**
         * CoverScene
         * @description The app draws these.
         * @enum {string}
         */
        CoverScene: "street" | "garden" | "school" | "pitch" | "hall" | "library" | "market" | "harbor" | "mountains" | "dinner";
        /** CurrentItemRequest */
        CurrentItemRequest: {
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
        };
        /** Dashboard */
        Dashboard: {
            /**
             * Meetings
             * @description Those in progress.
             */
            meetings?: components["schemas"]["MeetingSummary"][];
            /** Reviews */
            reviews: components["schemas"]["ReviewQueue"][];
            /**
             * Announcements
             * @description The unacknowledged ones, the unseen ones, then those from before joining.
             */
            announcements: components["schemas"]["AnnouncementSummary"][];
            /**
             * Earlierannouncementids
             * @description Those of `announcements` that were published before the viewer joined.
             */
            earlierAnnouncementIds: string[];
            /**
             * Earlierannouncementcount
             * @description Includes those that are not listed.
             */
            earlierAnnouncementCount: number;
            /**
             * Unlistedtaskcount
             * @description Other unacknowledged announcements, and polls, beyond their lists' limits.
             */
            unlistedTaskCount: number;
            /** Polls */
            polls: components["schemas"]["PollDetail"][];
            /** Events */
            events: components["schemas"]["EventSummary"][];
            /** Files */
            files: components["schemas"]["FileMetadata"][];
            /** Threads */
            threads: components["schemas"]["ThreadSummary"][];
        };
        /** DateAnswer */
        DateAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "date";
            /** Availability */
            availability: {
                [key: string]: "yes" | "maybe" | "no";
            };
        };
        /** DateConfig */
        DateConfig: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "date";
        };
        /** DateTally */
        DateTally: {
            /**
             * Winnerids
             * @description Several ids are a tie. Empty if nothing won.
             */
            winnerIds: string[];
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "date";
            /**
             * Slots
             * @description Best first: by yes, then by maybe.
             */
            slots: components["schemas"]["SlotAvailability"][];
        };
        /** DeletionPreview */
        DeletionPreview: {
            /** Successions */
            successions: components["schemas"]["Succession"][];
        };
        /** DeletionRequest */
        DeletionRequest: {
            /**
             * Successorids
             * @description The user id of the new organizer, by community id.
             */
            successorIds?: {
                [key: string]: string;
            };
        };
        /**
         * DevicePlatform
         * @enum {string}
         */
        DevicePlatform: "ios" | "android";
        /** DeviceTokenUpdate */
        DeviceTokenUpdate: {
            /** Token */
            token: string;
            platform: components["schemas"]["DevicePlatform"];
        };
        /** DirectoryRequest */
        DirectoryRequest: {
            /** Path */
            path: string;
        };
        /** DirectoryResponse */
        DirectoryResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Path */
            path: string;
            /** Parentpath */
            parentPath: string;
            /** Name */
            name: string;
            /**
             * Filecount
             * @description The files that the viewer sees, in subdirectories too.
             */
            fileCount: number;
            /** Canmanage */
            canManage: boolean;
        };
        /**
         * EarlierPage
         * @description The query parameters of the page that ends directly before another page.
         */
        EarlierPage: {
            /**
             * Frompostid
             * Format: uuid
             */
            fromPostId: string;
            /** Limit */
            limit: number;
        };
        /**
         * Electorate
         * @enum {string}
         */
        Electorate: "members" | "roster" | "households";
        /** ElectorateSizes */
        ElectorateSizes: {
            /** Members */
            members: number;
            /** Roster */
            roster: number;
            /** Households */
            households: number;
        };
        /** EmailAlertsSetting */
        EmailAlertsSetting: {
            /** Isenabled */
            isEnabled: boolean;
        };
        /**
         * ErrorCode
         * @description Machine-readable cause of a refusal. The app translates each value.
         * @enum {string}
         */
        ErrorCode: "internal_error" | "service_unavailable" | "unauthenticated" | "account_deleted" | "forbidden" | "not_found" | "invalid_input" | "request_too_large" | "rate_limited" | "id_conflict" | "version_conflict" | "invalid_code" | "last_organizer" | "role_inherited" | "nesting_too_deep" | "not_parent_member" | "approval_required" | "already_handled" | "reserved_name" | "community_name_taken" | "community_creation_restricted" | "too_many_communities" | "community_not_empty" | "community_archived" | "unfinished_polls" | "roster_too_large" | "spreadsheet_too_large" | "spreadsheet_not_utf8" | "spreadsheet_unreadable" | "already_linked" | "cannot_vote_for_household" | "acknowledgement_not_required" | "reminder_too_soon" | "poll_not_open" | "poll_closed" | "poll_cancelled" | "poll_not_closed" | "poll_has_event" | "poll_has_runoff" | "poll_locked" | "poll_changed" | "not_eligible" | "invalid_answer" | "invalid_schedule" | "results_hidden" | "ballot_key_missing" | "addendum_published" | "too_many_addenda" | "electorate_frozen" | "poll_counting" | "no_paper_ballots" | "paper_issued" | "already_voted" | "too_many_papers" | "count_incomplete" | "second_teller_required" | "muted" | "content_unavailable" | "own_content" | "already_reported" | "own_case" | "cannot_mute_organizer" | "already_appealed" | "event_full" | "event_cancelled" | "event_ended" | "event_started" | "event_in_use" | "too_many_guests" | "too_many_occurrences" | "no_occurrences" | "recurrence_conflict" | "series_limit_exceeded" | "task_full" | "calendar_feed_disabled" | "meeting_not_started" | "meeting_in_progress" | "meeting_ended" | "minutes_final" | "meeting_rules_locked" | "meeting_electorate_locked" | "meeting_limit_reached" | "agenda_item_in_use" | "vote_in_use" | "wrong_check_in_code" | "not_on_roster" | "proxies_off" | "invalid_proxy" | "proxy_limit_reached" | "proxy_limit_too_low" | "proxy_not_transferable" | "no_quorum" | "no_voters_present" | "amendment_pending" | "motion_not_amendable" | "wording_on_record" | "vote_still_open" | "too_many_hands" | "show_of_hands_unavailable" | "file_too_large" | "executable_file" | "quota_exceeded" | "server_storage_full" | "storage_unavailable" | "attachment_unavailable" | "image_too_large" | "invalid_image" | "image_unavailable" | "pin_limit_reached" | "name_taken" | "directory_not_empty";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Detail */
            detail: string;
        };
        /** EstimateAnswer */
        EstimateAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "numeric_estimate";
            /** Value */
            value: number;
        };
        /** EstimateConfig */
        EstimateConfig: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "numeric_estimate";
            /**
             * Unit
             * @default
             */
            unit: string;
            /** Min */
            min?: number | null;
            /** Max */
            max?: number | null;
        };
        /** EstimateTally */
        EstimateTally: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "numeric_estimate";
            /** Median */
            median?: number | null;
            /** Minimum */
            minimum?: number | null;
            /** Maximum */
            maximum?: number | null;
            /** Histogram */
            histogram: components["schemas"]["HistogramBin"][];
        };
        /**
         * EventContent
         * @description A timed event needs startsAt and endsAt. An all-day event needs startDate and endDate.
         */
        EventContent: {
            /** @description If omitted, a new item is Markdown and an edit keeps the format. */
            textFormat?: components["schemas"]["TextFormat"] | null;
            /**
             * Translations
             * @description An edit keeps a language that is omitted. Null removes it.
             */
            translations?: {
                [key: string]: components["schemas"]["EventTranslationRequest"] | null;
            } | null;
            /** Title */
            title: string;
            /**
             * Location
             * @default
             */
            location: string;
            /**
             * Description
             * @default
             */
            description: string;
            /** Capacity */
            capacity?: number | null;
            /**
             * Maxguestspermember
             * @description If omitted, an edit keeps the limit.
             */
            maxGuestsPerMember?: number | null;
            /**
             * Tasks
             * @description If omitted, an edit keeps the tasks.
             */
            tasks?: components["schemas"]["TaskRequest"][] | null;
            /** Attachmentids */
            attachmentIds?: string[];
            /** @description If omitted, an edit keeps the cover. */
            cover?: components["schemas"]["CoverRequest"] | null;
            /**
             * Allday
             * @default false
             */
            allDay: boolean;
            /** Startsat */
            startsAt?: string | null;
            /** Endsat */
            endsAt?: string | null;
            /** Startdate */
            startDate?: string | null;
            /**
             * Enddate
             * @description The last day, inclusive.
             */
            endDate?: string | null;
        };
        /** EventCreate */
        EventCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** @description If omitted, a new item is Markdown and an edit keeps the format. */
            textFormat?: components["schemas"]["TextFormat"] | null;
            /**
             * Translations
             * @description An edit keeps a language that is omitted. Null removes it.
             */
            translations?: {
                [key: string]: components["schemas"]["EventTranslationRequest"] | null;
            } | null;
            /** Title */
            title: string;
            /**
             * Location
             * @default
             */
            location: string;
            /**
             * Description
             * @default
             */
            description: string;
            /** Capacity */
            capacity?: number | null;
            /**
             * Maxguestspermember
             * @description If omitted, an edit keeps the limit.
             */
            maxGuestsPerMember?: number | null;
            /**
             * Tasks
             * @description If omitted, an edit keeps the tasks.
             */
            tasks?: components["schemas"]["TaskRequest"][] | null;
            /** Attachmentids */
            attachmentIds?: string[];
            /** @description If omitted, an edit keeps the cover. */
            cover?: components["schemas"]["CoverRequest"] | null;
            /**
             * Allday
             * @default false
             */
            allDay: boolean;
            /** Startsat */
            startsAt?: string | null;
            /** Endsat */
            endsAt?: string | null;
            /** Startdate */
            startDate?: string | null;
            /**
             * Enddate
             * @description The last day, inclusive.
             */
            endDate?: string | null;
            /**
             * Timezone
             * @description An all-day event starts at its midnight. A series uses recurrence.timeZone.
             * @default Etc/GMT+12
             */
            timeZone: string;
            /** @description Creates a series, whose first occurrence gets the id. */
            recurrence?: components["schemas"]["Recurrence"] | null;
            /**
             * Seriesid
             * @description The series to extend, to at most 120 occurrences. Its scheduled dates are omitted. Another frequency, interval or monthlyPattern forms a new series.
             */
            seriesId?: string | null;
            /**
             * Pollid
             * @description A closed poll of the same community that has no scheduled event.
             */
            pollId?: string | null;
        };
        /** EventDetail */
        EventDetail: {
            textFormat: components["schemas"]["TextFormat"];
            /** @description The viewer's language, if the item's text fields hold a translation. */
            translationLanguage: components["schemas"]["Language"] | null;
            /** @description Null if the item's text fields hold the original. */
            original: components["schemas"]["EventTextResponse"] | null;
            /** Translations */
            translations: {
                [key: string]: components["schemas"]["EventTranslation"];
            };
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Title */
            title: string;
            /** Location */
            location: string;
            status: components["schemas"]["EventStatus"];
            /** Allday */
            allDay: boolean;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /**
             * Startdate
             * @description Set for an all-day event, instead of startsAt.
             */
            startDate: string | null;
            /** Enddate */
            endDate: string | null;
            /** Capacity */
            capacity: number | null;
            /** Goingcount */
            goingCount: number;
            /** Maybecount */
            maybeCount: number;
            /** Nocount */
            noCount: number;
            /**
             * Guestcount
             * @description Counts toward the capacity, together with goingCount.
             */
            guestCount: number;
            /** Waitlistcount */
            waitlistCount: number;
            myAnswer: components["schemas"]["RsvpAnswer"] | null;
            /** Myguestcount */
            myGuestCount: number;
            /**
             * Waitlistposition
             * @description The viewer's, starting at 1.
             */
            waitlistPosition: number | null;
            /** Description */
            description: string;
            cover?: components["schemas"]["Cover"] | null;
            /** Pollid */
            pollId?: string | null;
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /** Replycount */
            replyCount: number;
            /** Hasended */
            hasEnded: boolean;
            /** Canmanage */
            canManage: boolean;
            /** Candelete */
            canDelete: boolean;
            /** Canremind */
            canRemind: boolean;
            /** Canexportattendees */
            canExportAttendees: boolean;
            /**
             * Unansweredcount
             * @description For organizers, until the event ends.
             */
            unansweredCount: number | null;
            /** Maxguestspermember */
            maxGuestsPerMember: number;
            /** Firstattendees */
            firstAttendees: components["schemas"]["UserSummary"][];
            series: components["schemas"]["SeriesSummary"] | null;
            meeting?: components["schemas"]["EventMeeting"] | null;
            /** Tasks */
            tasks: components["schemas"]["TaskResponse"][];
            /** Attachments */
            attachments: components["schemas"]["FileMetadata"][];
        };
        /** EventMeeting */
        EventMeeting: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["MeetingStatus"];
        };
        /**
         * EventStatus
         * @enum {string}
         */
        EventStatus: "scheduled" | "cancelled";
        /** EventSummary */
        EventSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Title */
            title: string;
            /** Location */
            location: string;
            status: components["schemas"]["EventStatus"];
            /** Allday */
            allDay: boolean;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /**
             * Startdate
             * @description Set for an all-day event, instead of startsAt.
             */
            startDate: string | null;
            /** Enddate */
            endDate: string | null;
            /** Capacity */
            capacity: number | null;
            /** Goingcount */
            goingCount: number;
            /** Maybecount */
            maybeCount: number;
            /** Nocount */
            noCount: number;
            /**
             * Guestcount
             * @description Counts toward the capacity, together with goingCount.
             */
            guestCount: number;
            /** Waitlistcount */
            waitlistCount: number;
            myAnswer: components["schemas"]["RsvpAnswer"] | null;
            /** Myguestcount */
            myGuestCount: number;
            /**
             * Waitlistposition
             * @description The viewer's, starting at 1.
             */
            waitlistPosition: number | null;
        };
        /** EventTextResponse */
        EventTextResponse: {
            /** Title */
            title: string;
            /** Location */
            location: string;
            /** Description */
            description: string;
        };
        /** EventTranslation */
        EventTranslation: {
            /**
             * Isoutdated
             * @description If true, its readers get the original.
             */
            isOutdated: boolean;
            /** Title */
            title: string;
            /** Location */
            location: string;
            /** Description */
            description: string;
        };
        /**
         * EventTranslationRequest
         * @description Readers get the original of an empty location or description.
         */
        EventTranslationRequest: {
            /**
             * Matchesoriginal
             * @description Whether it translates the original of this request. If omitted, a changed translation does, and an unchanged one becomes outdated when the original changes.
             */
            matchesOriginal?: boolean | null;
            /** Title */
            title: string;
            /**
             * Location
             * @default
             */
            location: string;
            /**
             * Description
             * @default
             */
            description: string;
        };
        /** EventUpdate */
        EventUpdate: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            /** @description If omitted, a new item is Markdown and an edit keeps the format. */
            textFormat?: components["schemas"]["TextFormat"] | null;
            /**
             * Translations
             * @description An edit keeps a language that is omitted. Null removes it.
             */
            translations?: {
                [key: string]: components["schemas"]["EventTranslationRequest"] | null;
            } | null;
            /** Title */
            title: string;
            /**
             * Location
             * @default
             */
            location: string;
            /**
             * Description
             * @default
             */
            description: string;
            /** Capacity */
            capacity?: number | null;
            /**
             * Maxguestspermember
             * @description If omitted, an edit keeps the limit.
             */
            maxGuestsPerMember?: number | null;
            /**
             * Tasks
             * @description If omitted, an edit keeps the tasks.
             */
            tasks?: components["schemas"]["TaskRequest"][] | null;
            /** Attachmentids */
            attachmentIds?: string[];
            /** @description If omitted, an edit keeps the cover. */
            cover?: components["schemas"]["CoverRequest"] | null;
            /**
             * Allday
             * @default false
             */
            allDay: boolean;
            /** Startsat */
            startsAt?: string | null;
            /** Endsat */
            endsAt?: string | null;
            /** Startdate */
            startDate?: string | null;
            /**
             * Enddate
             * @description The last day, inclusive.
             */
            endDate?: string | null;
            /** @description This content before the organizer's own changes. They reach the following occurrences even if another edit has already made them in this one. */
            baseContent?: components["schemas"]["EventContent"] | null;
            /** Removedattachmentids */
            removedAttachmentIds?: string[];
        };
        /** ExcerptSegment */
        ExcerptSegment: {
            /** Text */
            text: string;
            /** Ismatch */
            isMatch: boolean;
        };
        /** Feedback */
        Feedback: {
            /**
             * Vote
             * @enum {string}
             */
            vote: "up" | "down";
            /**
             * Comment
             * @default
             */
            comment: string;
        };
        /** FeedbackAnswer */
        FeedbackAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "feature_feedback";
            /** Feedback */
            feedback: {
                [key: string]: components["schemas"]["Feedback"];
            };
        };
        /** FeedbackConfig */
        FeedbackConfig: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "feature_feedback";
        };
        /** FeedbackTally */
        FeedbackTally: {
            /**
             * Winnerids
             * @description Several ids are a tie. Empty if nothing won.
             */
            winnerIds: string[];
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "feature_feedback";
            /**
             * Options
             * @description Best first.
             */
            options: components["schemas"]["OptionFeedback"][];
        };
        /** FileMetadata */
        FileMetadata: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Directorypath
             * @description Null for an attachment.
             */
            directoryPath: string | null;
            /** Name */
            name: string;
            /** Mime */
            mime: string;
            /** Sizebytes */
            sizeBytes: number;
            uploader: components["schemas"]["UserSummary"] | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Ishidden */
            isHidden: boolean;
            /** Isown */
            isOwn: boolean;
            /** Canmanage */
            canManage: boolean;
        };
        /** FileStore */
        FileStore: {
            /** Directories */
            directories: components["schemas"]["DirectoryResponse"][];
            /**
             * Minutescount
             * @default 0
             */
            minutesCount: number;
            /** Usedbytes */
            usedBytes: number;
            /** Quotabytes */
            quotaBytes: number;
        };
        /** FileUpdate */
        FileUpdate: {
            /** Name */
            name?: string | null;
            /** Directorypath */
            directoryPath?: string | null;
        };
        /**
         * Frequency
         * @enum {string}
         */
        Frequency: "weekly" | "monthly";
        /** HTTPValidationError */
        HTTPValidationError: {
            /** Detail */
            detail?: components["schemas"]["ValidationError"][];
        };
        /** Health */
        Health: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /** HeldProxy */
        HeldProxy: {
            /**
             * Displayname
             * @description Null if the account or entry is gone.
             */
            displayName: string | null;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Household */
            household: string | null;
            /**
             * Voterid
             * Format: uuid
             */
            voterId: string;
            status: components["schemas"]["ProxyStatus"];
            /**
             * Isrepresented
             * @description Whether the proxy counts at this moment.
             */
            isRepresented: boolean;
        };
        /**
         * HistogramBin
         * @description Counts the values from `start` up to `end`. Only the last bin includes `end`.
         */
        HistogramBin: {
            /** Start */
            start: number;
            /** End */
            end: number;
            /** Count */
            count: number;
        };
        /** ImageDescription */
        ImageDescription: {
            /**
             * Imageid
             * Format: uuid
             */
            imageId: string;
            /** Text */
            text: string;
        };
        /** ImageResponse */
        ImageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
            /** Description */
            description: string;
        };
        /** ImportColumn */
        ImportColumn: {
            /** Header */
            header: string;
            /** Samples */
            samples: string[];
            field: components["schemas"]["ImportField"];
        };
        /** ImportEntry */
        ImportEntry: {
            /** Rownumber */
            rowNumber: number;
            /** Displayname */
            displayName: string;
            /** Household */
            household: string | null;
            /** Email */
            email: string | null;
            language: components["schemas"]["Language"] | null;
            /** Subcommunityid */
            subCommunityId: string | null;
            /** Isvoting */
            isVoting: boolean;
            /** Isnew */
            isNew: boolean;
        };
        /**
         * ImportField
         * @enum {string}
         */
        ImportField: "display_name" | "first_name" | "last_name" | "household" | "building" | "email" | "language" | "sub_community" | "is_voting" | "is_designated_voter" | "skip";
        /** ImportPreview */
        ImportPreview: {
            /** Columns */
            columns: components["schemas"]["ImportColumn"][];
            /** Isheaderrecognized */
            isHeaderRecognized: boolean;
            /** Hasnamecolumn */
            hasNameColumn: boolean;
            /** Entries */
            entries: components["schemas"]["ImportEntry"][];
            /** Problems */
            problems: components["schemas"]["ImportProblem"][];
        };
        /** ImportProblem */
        ImportProblem: {
            /**
             * Rownumber
             * @description As a spreadsheet program shows it, starting at 1.
             */
            rowNumber: number;
            code: components["schemas"]["ImportProblemCode"];
            /** Value */
            value: string;
        };
        /**
         * ImportProblemCode
         * @description A row with a problem is not imported, except for unknown_language.
         * @enum {string}
         */
        ImportProblemCode: "missing_name" | "too_long" | "invalid_email" | "invalid_boolean" | "unknown_language" | "unknown_sub_community" | "duplicate_row" | "other_household" | "erased_entry";
        /** ImportResult */
        ImportResult: {
            /** Createdcount */
            createdCount: number;
            /** Existingcount */
            existingCount: number;
            /**
             * Updatedcount
             * @description Existing entries whose empty fields were filled.
             */
            updatedCount: number;
            /** Problems */
            problems: components["schemas"]["ImportProblem"][];
        };
        /**
         * IneligibilityReason
         * @enum {string}
         */
        IneligibilityReason: "joined_later" | "not_linked" | "non_voting_entry" | "no_household" | "not_designated_voter" | "not_listed_at_opening" | "has_proxy" | "not_present";
        /**
         * Invite
         * @description The community behind an invite code, and the viewer's relation to it.
         */
        Invite: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Description */
            description: string;
            /** Membercount */
            memberCount: number;
            /** Requiresapproval */
            requiresApproval: boolean;
            /**
             * Joinquestion
             * @description Empty if the organizers ask the viewer nothing.
             */
            joinQuestion: string;
            status: components["schemas"]["JoinStatus"];
            /**
             * Rostermatches
             * @description Confirming one replaces the approval.
             */
            rosterMatches: components["schemas"]["RosterMatch"][];
        };
        /** InviteAcceptance */
        InviteAcceptance: {
            /**
             * Answer
             * @description Answers joinQuestion.
             * @default
             */
            answer: string;
            /**
             * Rosterentryid
             * @description Confirms one of rosterMatches.
             */
            rosterEntryId?: string | null;
        };
        /** ItemPositionRequest */
        ItemPositionRequest: {
            /** Index */
            index: number;
        };
        /** JoinRequestResponse */
        JoinRequestResponse: {
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Communityname */
            communityName: string;
            user: components["schemas"]["UserSummary"];
            /** Question */
            question: string;
            /** Answer */
            answer: string;
            /** Wasremoved */
            wasRemoved: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * JoinStatus
         * @enum {string}
         */
        JoinStatus: "not_member" | "pending" | "member";
        /**
         * Language
         * @enum {string}
         */
        Language: "en" | "es" | "ar" | "fr" | "ru";
        /** LanguageUsage */
        LanguageUsage: {
            language: components["schemas"]["Language"];
            /** Membercount */
            memberCount: number;
        };
        /** LikertAnswer */
        LikertAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "likert";
            /**
             * Value
             * @description 5 is strongly agree.
             */
            value: number;
        };
        /** LikertConfig */
        LikertConfig: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "likert";
        };
        /** LikertTally */
        LikertTally: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "likert";
            /**
             * Distribution
             * @description From strongly disagree to strongly agree.
             */
            distribution: number[];
            /** Disagreecount */
            disagreeCount: number;
            /** Agreecount */
            agreeCount: number;
        };
        /** MeetingDetail */
        MeetingDetail: {
            /** @description The viewer's. Null after the end, or if the roster does not list them. */
            participation: components["schemas"]["ParticipantResponse"] | null;
            /** Heldproxies */
            heldProxies: components["schemas"]["HeldProxy"][];
            /**
             * Presentcount
             * @description Excludes proxyCount.
             */
            presentCount: number;
            /** Proxycount */
            proxyCount: number;
            /** Eligiblecount */
            eligibleCount: number;
            /**
             * Quorumreached
             * @description Null if the meeting has no quorum.
             */
            quorumReached: boolean | null;
            /**
             * Withoutaccountcount
             * @description The counted votes that no account can cast.
             */
            withoutAccountCount: number;
            status: components["schemas"]["MeetingStatus"];
            /** Currentitemid */
            currentItemId: string | null;
            /** Items */
            items: components["schemas"]["AgendaItemSummary"][];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Eventid
             * Format: uuid
             */
            eventId: string;
            /** Title */
            title: string;
            /**
             * Startsat
             * Format: date-time
             * @description The event's start.
             */
            startsAt: string;
            /**
             * Iscancelled
             * @description The event was cancelled before the meeting started.
             */
            isCancelled: boolean;
            electorate: components["schemas"]["Electorate"];
            /** Quorumcount */
            quorumCount: number | null;
            /** Maxproxiesperholder */
            maxProxiesPerHolder: number | null;
            /** Noticeid */
            noticeId: string | null;
            /** Canmanage */
            canManage: boolean;
            /** Ischair */
            isChair: boolean;
            /** @description For organizers, until the meeting ends. */
            checkIn: components["schemas"]["CheckInCode"] | null;
        };
        /**
         * MeetingPollCreate
         * @description The meeting sets the electorate, the quorum and the times, so those fields are ignored.
         */
        MeetingPollCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** @description If omitted, a new item is Markdown and an edit keeps the format. */
            textFormat?: components["schemas"]["TextFormat"] | null;
            /**
             * Translations
             * @description An edit keeps a language that is omitted. Null removes it.
             */
            translations?: {
                [key: string]: components["schemas"]["PollTranslationRequest"] | null;
            } | null;
            kind: components["schemas"]["PollKind"];
            /** Question */
            question: string;
            /** Options */
            options?: components["schemas"]["OptionContent"][];
            /**
             * Config
             * @description May omit its kind, or be omitted if it has no fields.
             */
            config: components["schemas"]["SingleChoiceConfig"] | components["schemas"]["MotionConfig"] | components["schemas"]["MultipleChoiceConfig"] | components["schemas"]["ApprovalConfig"] | components["schemas"]["RankedConfig"] | components["schemas"]["ScoringConfig"] | components["schemas"]["LikertConfig"] | components["schemas"]["DateConfig"] | components["schemas"]["BudgetConfig"] | components["schemas"]["FeedbackConfig"] | components["schemas"]["OpenTextConfig"] | components["schemas"]["EstimateConfig"];
            /** @default members */
            electorate: components["schemas"]["Electorate"];
            /** Quorumpercent */
            quorumPercent?: number | null;
            /** Quorumcount */
            quorumCount?: number | null;
            /**
             * Paperballots
             * @default false
             */
            paperBallots: boolean;
            /**
             * Anonymous
             * @description If omitted, it equals paperBallots.
             * @default false
             */
            anonymous: boolean;
            /**
             * Liveresults
             * @description If omitted, it is the opposite of anonymous.
             */
            liveResults: boolean;
            /**
             * Description
             * @default
             */
            description: string;
            /**
             * Opensat
             * @description Null opens the poll at once.
             */
            opensAt?: string | null;
            /**
             * Closesat
             * Format: date-time
             * @default 2199-12-02T00:00:00Z
             */
            closesAt: string;
            /**
             * Tiedpollid
             * @description The closed poll of which this one is the runoff.
             */
            tiedPollId?: string | null;
            /**
             * Timezone
             * @description Of the dates and times on blank paper ballots.
             * @default UTC
             */
            timeZone: string;
        };
        /**
         * MeetingRules
         * @description An expectedVersion of 0 adds a meeting, and never changes the rules of an existing one.
         */
        MeetingRules: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            /** @default members */
            electorate: components["schemas"]["Electorate"];
            /** Quorumcount */
            quorumCount?: number | null;
            /**
             * Maxproxiesperholder
             * @description Null or 0 turns proxies off.
             */
            maxProxiesPerHolder?: number | null;
        };
        /**
         * MeetingStatus
         * @enum {string}
         */
        MeetingStatus: "planned" | "in_progress" | "ended" | "final";
        /** MeetingSummary */
        MeetingSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Title */
            title: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
        };
        /** MeetingVote */
        MeetingVote: {
            /**
             * Agendaitemid
             * Format: uuid
             */
            agendaItemId: string;
            /**
             * Motionid
             * @description Set in an amendment.
             */
            motionId: string | null;
            /** @description An amended motion's first wording, or what an opened amendment replaces. */
            previousWording: components["schemas"]["Wording"] | null;
            /**
             * Proxycount
             * @description Those of eligibleCount who are represented.
             */
            proxyCount: number;
            /** Isshowofhands */
            isShowOfHands: boolean;
        };
        /** Member */
        Member: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Displayname */
            displayName: string;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Photoid */
            photoId?: string | null;
            /** @description The highest role, including roles inherited from ancestors. */
            role: components["schemas"]["Role"];
            /** Subcommunityids */
            subCommunityIds: string[];
            /**
             * Joinedat
             * Format: date-time
             */
            joinedAt: string;
            /** Ishidden */
            isHidden: boolean;
            /**
             * Roles
             * @description `role` and the roles that it includes.
             */
            readonly roles: components["schemas"]["Role"][];
        };
        /** MemberCounts */
        MemberCounts: {
            /** Membercount */
            memberCount: number;
        };
        /** MemberCountsEvent */
        MemberCountsEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Type
             * @default members.changed
             * @constant
             */
            type: "members.changed";
            counts: components["schemas"]["MemberCounts"];
        };
        /** MemberMutes */
        MemberMutes: {
            /** @description The mute imposed in this community. */
            mute: components["schemas"]["CommunityMute"] | null;
            /** @description The longest mute in an ancestor. */
            inheritedMute: components["schemas"]["CommunityMute"] | null;
            /** Canunmute */
            canUnmute: boolean;
        };
        /** MentionedMember */
        MentionedMember: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * Name
             * @description Follows an @ in the body.
             */
            name: string;
        };
        /** Minutes */
        Minutes: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Title */
            title: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Location */
            location: string;
            /**
             * Endedat
             * Format: date-time
             */
            endedAt: string;
            /**
             * Finalizedat
             * @description Null in a draft.
             */
            finalizedAt: string | null;
            chair: components["schemas"]["UserSummary"] | null;
            electorate: components["schemas"]["Electorate"];
            /** Quorumcount */
            quorumCount: number | null;
            attendance: components["schemas"]["AttendanceCounts"];
            /** Items */
            items: components["schemas"]["MinutesItem"][];
            /** Corrections */
            corrections: components["schemas"]["Addendum"][];
            /** Canmanage */
            canManage: boolean;
            /** Canseenames */
            canSeeNames: boolean;
        };
        /** MinutesItem */
        MinutesItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Notes */
            notes: components["schemas"]["NoteResponse"][];
            /**
             * Polls
             * @description In their original wording.
             */
            polls: components["schemas"]["PollDetail"][];
        };
        /**
         * MonthlyPattern
         * @enum {string}
         */
        MonthlyPattern: "date" | "weekday" | "last_weekday";
        /** MotionAnswer */
        MotionAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "yes_no" | "yes_no_abstain";
            /**
             * Choice
             * @enum {string}
             */
            choice: "yes" | "no" | "abstain";
        };
        /** MotionConfig */
        MotionConfig: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "yes_no" | "yes_no_abstain";
            /** @default majority */
            threshold: components["schemas"]["PassThreshold"];
            /** @default votes_cast */
            thresholdBase: components["schemas"]["ThresholdBase"];
        };
        /** MotionTally */
        MotionTally: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "yes_no" | "yes_no_abstain";
            threshold: components["schemas"]["PassThreshold"];
            /** @default votes_cast */
            thresholdBase: components["schemas"]["ThresholdBase"];
            /** Yescount */
            yesCount: number;
            /** Nocount */
            noCount: number;
            /** Abstaincount */
            abstainCount: number;
            /**
             * Yesshare
             * @description Of yes + no, or of the eligible voters, by thresholdBase. Null if that is 0.
             */
            yesShare: number | null;
            /**
             * Passed
             * @description Null without ballots or below quorum.
             */
            passed: boolean | null;
        };
        /** MultipleChoiceAnswer */
        MultipleChoiceAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "multiple_choice";
            /** Optionids */
            optionIds: string[];
        };
        /** MultipleChoiceConfig */
        MultipleChoiceConfig: {
            /**
             * Seatcount
             * @default 1
             */
            seatCount: number;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "multiple_choice";
            /** Max */
            max: number;
        };
        /** Mute */
        Mute: {
            /**
             * Actionid
             * Format: uuid
             */
            actionId: string;
            /**
             * Until
             * Format: date-time
             */
            until: string;
        };
        /** NamedVote */
        NamedVote: {
            voter: components["schemas"]["UserSummary"] | null;
            /**
             * Isproxy
             * @description `voter` cast it for someone else.
             * @default false
             */
            isProxy: boolean;
            /** Answer */
            answer: components["schemas"]["SingleChoiceAnswer"] | components["schemas"]["MotionAnswer"] | components["schemas"]["MultipleChoiceAnswer"] | components["schemas"]["ApprovalAnswer"] | components["schemas"]["RankedAnswer"] | components["schemas"]["ScoringAnswer"] | components["schemas"]["LikertAnswer"] | components["schemas"]["DateAnswer"] | components["schemas"]["BudgetAnswer"] | components["schemas"]["FeedbackAnswer"] | components["schemas"]["OpenTextAnswer"] | components["schemas"]["EstimateAnswer"];
        };
        /** NamedVotePage */
        NamedVotePage: {
            /** Items */
            items: components["schemas"]["NamedVote"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Hashiddentexts
             * @description Moderation has replaced texts in this poll.
             */
            hasHiddenTexts: boolean;
        };
        /** NewAnnouncementEvent */
        NewAnnouncementEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Type
             * @default announcement.updated
             * @constant
             */
            type: "announcement.updated";
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            announcement: components["schemas"]["AnnouncementDetail"];
        };
        /** NoteCreate */
        NoteCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** Text */
            text: string;
        };
        /** NoteResponse */
        NoteResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /** Text */
            text: string;
        };
        /** NoteUpdate */
        NoteUpdate: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            /** Text */
            text: string;
        };
        /** NoticeRequest */
        NoticeRequest: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /**
             * Timezone
             * @description For the time in the notice.
             * @default UTC
             */
            timeZone: string;
            /**
             * Previousnoticeid
             * @description The noticeId that the user saw. Nothing is sent if there is a newer one.
             */
            previousNoticeId?: string | null;
        };
        /**
         * NotificationCategory
         * @enum {string}
         */
        NotificationCategory: "announcements" | "polls" | "events" | "discussions" | "files" | "moderation";
        /**
         * NotificationChannel
         * @enum {string}
         */
        NotificationChannel: "push" | "inapp" | "off";
        /**
         * NotificationKind
         * @enum {string}
         */
        NotificationKind: "announcement_published" | "announcement_changed" | "announcement_reminder" | "poll_opened" | "poll_reminder" | "poll_addendum_published" | "poll_count_requested" | "poll_closed" | "poll_cancelled" | "poll_outcome_published" | "event_created" | "event_changed" | "event_cancelled" | "event_reminder" | "series_changed" | "series_cancelled" | "waitlist_promoted" | "rsvp_requested" | "proxy_requested" | "proxy_confirmed" | "proxy_ended" | "minutes_published" | "thread_created" | "reply_posted" | "member_mentioned" | "file_uploaded" | "join_requested" | "join_approved" | "join_declined" | "added_to_sub_community" | "promoted_to_moderator" | "promoted_to_organizer" | "appointed_successor" | "report_filed" | "content_auto_hidden" | "appeal_filed" | "content_hidden" | "content_restored" | "member_muted" | "member_unmuted" | "appeal_upheld" | "appeal_reversed";
        /** NotificationResponse */
        NotificationResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["NotificationKind"];
            /** @description Null if no preference applies. */
            category: components["schemas"]["NotificationCategory"] | null;
            refType: components["schemas"]["RefType"];
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /** Postid */
            postId: string | null;
            /**
             * Itemcount
             * @description Above 1 for a batch, whose refId is its latest item's.
             */
            itemCount: number;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Communityname */
            communityName: string;
            /**
             * Title
             * @description Title of the target. Empty if the target has none.
             */
            title: string;
            /**
             * Authorname
             * @description Author of the post that postId names.
             */
            authorName: string | null;
            /**
             * Tasktitles
             * @description The recipient's tasks, in an event reminder.
             */
            taskTitles: string[];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Readat */
            readAt: string | null;
        };
        /** OpenTextAnswer */
        OpenTextAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "open_text";
            /** Text */
            text: string;
        };
        /** OpenTextConfig */
        OpenTextConfig: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "open_text";
        };
        /**
         * OpenTextTally
         * @description Has no counts. The answers are listed by GET /polls/{id}/comments.
         */
        OpenTextTally: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "open_text";
        };
        /** OperatorLinks */
        OperatorLinks: {
            /** Privacy */
            privacy: string;
            /** Terms */
            terms: string;
            /** Contact */
            contact: string;
            /** Accountdeletion */
            accountDeletion: string;
            /** Iosapp */
            iosApp: string | null;
            /** Androidapp */
            androidApp: string | null;
        };
        /**
         * OptionContent
         * @description A label, or in a date poll a slot: either `date`, or `startsAt` and `endsAt`.
         */
        OptionContent: {
            /**
             * Label
             * @default
             */
            label: string;
            /** Description */
            description?: string;
            /**
             * Translationkey
             * @description Chosen by the client, to identify the option after an edit changes its id.
             */
            translationKey?: string;
            /** Date */
            date?: string | null;
            /** Startsat */
            startsAt?: string | null;
            /** Endsat */
            endsAt?: string | null;
        };
        /** OptionFeedback */
        OptionFeedback: {
            /** Optionid */
            optionId: string;
            /** Upcount */
            upCount: number;
            /** Downcount */
            downCount: number;
            /** Netscore */
            netScore: number;
            /** Commentcount */
            commentCount: number;
        };
        /** OptionScore */
        OptionScore: {
            /** Optionid */
            optionId: string;
            /** Total */
            total: number;
            /** Mean */
            mean: number | null;
            /**
             * Distribution
             * @description Number of ballots for each score from 0 to 5.
             */
            distribution: number[];
        };
        /** OptionTranslation */
        OptionTranslation: {
            /** Label */
            label: string;
            /** Description */
            description: string;
        };
        /** OptionTranslationRequest */
        OptionTranslationRequest: {
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Description
             * @default
             */
            description: string;
        };
        /** OutcomeRequest */
        OutcomeRequest: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            /** Text */
            text: string;
            /**
             * Notifyagain
             * @description Notifies members of an edit. The first outcome always does.
             * @default false
             */
            notifyAgain: boolean;
        };
        /** OwnAttendance */
        OwnAttendance: {
            /** @description The viewer's. Null after the end, or if the roster does not list them. */
            participation: components["schemas"]["ParticipantResponse"] | null;
            /** Heldproxies */
            heldProxies: components["schemas"]["HeldProxy"][];
        };
        /** OwnBallot */
        OwnBallot: {
            /**
             * Answer
             * @description Null before voting and after an anonymous poll ends.
             */
            answer: (components["schemas"]["SingleChoiceAnswer"] | components["schemas"]["MotionAnswer"] | components["schemas"]["MultipleChoiceAnswer"] | components["schemas"]["ApprovalAnswer"] | components["schemas"]["RankedAnswer"] | components["schemas"]["ScoringAnswer"] | components["schemas"]["LikertAnswer"] | components["schemas"]["DateAnswer"] | components["schemas"]["BudgetAnswer"] | components["schemas"]["FeedbackAnswer"] | components["schemas"]["OpenTextAnswer"] | components["schemas"]["EstimateAnswer"]) | null;
        };
        /** OwnRosterEntry */
        OwnRosterEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string | null;
            /** Household */
            household: string | null;
            /** Email */
            email: string | null;
            language: components["schemas"]["Language"] | null;
            /** Subcommunityid */
            subCommunityId: string | null;
            /** Isvoting */
            isVoting: boolean;
            /** Isdesignatedvoter */
            isDesignatedVoter: boolean;
            /** Hashouseholdvoter */
            hasHouseholdVoter: boolean;
            /** Householdvotername */
            householdVoterName: string | null;
        };
        /** OwnRosterStatus */
        OwnRosterStatus: {
            entry: components["schemas"]["OwnRosterEntry"] | null;
        };
        /**
         * OwnVoter
         * @description A voter whose ballot the viewer casts: the viewer, or with `hasProxy` a proxy's giver.
         */
        OwnVoter: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Hasproxy */
            hasProxy: boolean;
            /**
             * Displayname
             * @description Null if the account or entry is gone.
             */
            displayName: string | null;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Household */
            household: string | null;
            status: components["schemas"]["VoterStatus"];
        };
        /** Page[ActionResponse] */
        Page_ActionResponse_: {
            /** Items */
            items: components["schemas"]["ActionResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[AnnouncementDeletion] */
        Page_AnnouncementDeletion_: {
            /** Items */
            items: components["schemas"]["AnnouncementDeletion"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[AnnouncementSummary] */
        Page_AnnouncementSummary_: {
            /** Items */
            items: components["schemas"]["AnnouncementSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[AnnouncementVersionResponse] */
        Page_AnnouncementVersionResponse_: {
            /** Items */
            items: components["schemas"]["AnnouncementVersionResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Attendee] */
        Page_Attendee_: {
            /** Items */
            items: components["schemas"]["Attendee"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[CommunityResponse] */
        Page_CommunityResponse_: {
            /** Items */
            items: components["schemas"]["CommunityResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[EventSummary] */
        Page_EventSummary_: {
            /** Items */
            items: components["schemas"]["EventSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[FileMetadata] */
        Page_FileMetadata_: {
            /** Items */
            items: components["schemas"]["FileMetadata"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[JoinRequestResponse] */
        Page_JoinRequestResponse_: {
            /** Items */
            items: components["schemas"]["JoinRequestResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[MeetingSummary] */
        Page_MeetingSummary_: {
            /** Items */
            items: components["schemas"]["MeetingSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Member] */
        Page_Member_: {
            /** Items */
            items: components["schemas"]["Member"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[NotificationResponse] */
        Page_NotificationResponse_: {
            /** Items */
            items: components["schemas"]["NotificationResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ParticipantResponse] */
        Page_ParticipantResponse_: {
            /** Items */
            items: components["schemas"]["ParticipantResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[PollSummary] */
        Page_PollSummary_: {
            /** Items */
            items: components["schemas"]["PollSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[PreferenceResponse] */
        Page_PreferenceResponse_: {
            /** Items */
            items: components["schemas"]["PreferenceResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ReactionResponse] */
        Page_ReactionResponse_: {
            /** Items */
            items: components["schemas"]["ReactionResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Recipient] */
        Page_Recipient_: {
            /** Items */
            items: components["schemas"]["Recipient"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[RecordedAttendee] */
        Page_RecordedAttendee_: {
            /** Items */
            items: components["schemas"]["RecordedAttendee"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ReportedItem] */
        Page_ReportedItem_: {
            /** Items */
            items: components["schemas"]["ReportedItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[RosterEntryResponse] */
        Page_RosterEntryResponse_: {
            /** Items */
            items: components["schemas"]["RosterEntryResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[RosterMatch] */
        Page_RosterMatch_: {
            /** Items */
            items: components["schemas"]["RosterMatch"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[SearchResult] */
        Page_SearchResult_: {
            /** Items */
            items: components["schemas"]["SearchResult"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ThreadSummary] */
        Page_ThreadSummary_: {
            /** Items */
            items: components["schemas"]["ThreadSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[UserSummary] */
        Page_UserSummary_: {
            /** Items */
            items: components["schemas"]["UserSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Voter] */
        Page_Voter_: {
            /** Items */
            items: components["schemas"]["Voter"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PaperCountConfirmation */
        PaperCountConfirmation: {
            /**
             * Expectedversion
             * @description The version that the teller has checked.
             */
            expectedVersion: number;
        };
        /** PaperCountDetail */
        PaperCountDetail: {
            /** Version */
            version: number;
            papers: components["schemas"]["Papers"];
            /** Iscomplete */
            isComplete: boolean;
            enteredBy: components["schemas"]["UserSummary"] | null;
            /** Canconfirm */
            canConfirm: boolean;
        };
        /** PaperCountUpdate */
        PaperCountUpdate: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            papers: components["schemas"]["Papers"];
            /**
             * Iscomplete
             * @description False saves an unfinished count.
             * @default true
             */
            isComplete: boolean;
        };
        /** PaperTotals */
        PaperTotals: {
            /**
             * Papercount
             * @description The valid papers that these marks are on.
             */
            paperCount: number;
            /**
             * Markcounts
             * @description By option id, by a motion's choice, or by a point of the agreement scale.
             */
            markCounts: {
                [key: string]: number;
            };
        };
        /**
         * Papers
         * @description The valid papers, as `totals` or one by one as `answers`, and the spoiled ones.
         */
        Papers: {
            totals?: components["schemas"]["PaperTotals"] | null;
            /** Answers */
            answers?: (components["schemas"]["SingleChoiceAnswer"] | components["schemas"]["MotionAnswer"] | components["schemas"]["MultipleChoiceAnswer"] | components["schemas"]["ApprovalAnswer"] | components["schemas"]["RankedAnswer"] | components["schemas"]["ScoringAnswer"] | components["schemas"]["LikertAnswer"] | components["schemas"]["DateAnswer"] | components["schemas"]["BudgetAnswer"] | components["schemas"]["FeedbackAnswer"] | components["schemas"]["OpenTextAnswer"] | components["schemas"]["EstimateAnswer"])[];
            /**
             * Spoiledcount
             * @default 0
             */
            spoiledCount: number;
        };
        /** ParticipantResponse */
        ParticipantResponse: {
            /**
             * Displayname
             * @description Null if the account or entry is gone.
             */
            displayName: string | null;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Household */
            household: string | null;
            /**
             * Voterid
             * Format: uuid
             * @description A user id with electorate=members, else a roster entry id.
             */
            voterId: string;
            /** Subcommunityname */
            subCommunityName?: string | null;
            /** Hasaccount */
            hasAccount: boolean;
            /** Isvoter */
            isVoter: boolean;
            /**
             * Canbecomevoter
             * @description They can take over their household's vote.
             */
            canBecomeVoter: boolean;
            /** Ispresent */
            isPresent: boolean;
            /** Presencechangedat */
            presenceChangedAt: string | null;
            proxy: components["schemas"]["ProxySummary"] | null;
            /** Isrepresented */
            isRepresented: boolean;
        };
        /** PartyRequest */
        PartyRequest: {
            /**
             * Guestcount
             * @description If omitted, a member who is going or waitlisted keeps their guests.
             */
            guestCount?: number | null;
            /**
             * Utcoffsetminutes
             * @description The viewer's offset. It positions all-day events.
             * @default -720
             */
            utcOffsetMinutes: number;
        };
        /**
         * PassThreshold
         * @enum {string}
         */
        PassThreshold: "majority" | "two_thirds" | "three_quarters";
        /** Pin */
        Pin: {
            type: components["schemas"]["PinType"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
        };
        /**
         * PinType
         * @enum {string}
         */
        PinType: "announcement" | "thread" | "file";
        /** PluralityTally */
        PluralityTally: {
            /**
             * Winnerids
             * @description Every option with votes that is at or above the last seat's total.
             */
            winnerIds: string[];
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "approval" | "multiple_choice" | "single_choice";
            /** Votecounts */
            voteCounts: {
                [key: string]: number;
            };
            /**
             * Seatcount
             * @default 1
             */
            seatCount: number;
            /**
             * Tiedids
             * @description Those of winnerIds that tie for a seat that not all can have.
             */
            readonly tiedIds: string[];
        };
        /** PollChangeEvent */
        PollChangeEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Type
             * @default poll.status_changed
             * @constant
             */
            type: "poll.status_changed";
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** @description Null if it has live results, or a reason why this member cannot vote. */
            poll: components["schemas"]["PollDetail"] | null;
            /**
             * Isawaitingvote
             * @description Whether the member's dashboard lists it.
             */
            isAwaitingVote: boolean;
        };
        /** PollComment */
        PollComment: {
            /** Text */
            text: string;
            /** @description Always null in an anonymous poll. */
            author: components["schemas"]["UserSummary"] | null;
        };
        /** PollCounts */
        PollCounts: {
            /** Ballotcount */
            ballotCount: number;
            /** Eligiblecount */
            eligibleCount: number;
            /** Issuedpapercount */
            issuedPaperCount: number;
            /** Replycount */
            replyCount: number;
        };
        /** PollCountsEvent */
        PollCountsEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Type
             * @default poll.updated
             * @constant
             */
            type: "poll.updated";
            counts: components["schemas"]["PollCounts"];
            /** @description The live results of a named poll, if visible. */
            results: components["schemas"]["PollResults"] | null;
        };
        /** PollCreate */
        PollCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** @description If omitted, a new item is Markdown and an edit keeps the format. */
            textFormat?: components["schemas"]["TextFormat"] | null;
            /**
             * Translations
             * @description An edit keeps a language that is omitted. Null removes it.
             */
            translations?: {
                [key: string]: components["schemas"]["PollTranslationRequest"] | null;
            } | null;
            kind: components["schemas"]["PollKind"];
            /** Question */
            question: string;
            /** Options */
            options?: components["schemas"]["OptionContent"][];
            /**
             * Config
             * @description May omit its kind, or be omitted if it has no fields.
             */
            config: components["schemas"]["SingleChoiceConfig"] | components["schemas"]["MotionConfig"] | components["schemas"]["MultipleChoiceConfig"] | components["schemas"]["ApprovalConfig"] | components["schemas"]["RankedConfig"] | components["schemas"]["ScoringConfig"] | components["schemas"]["LikertConfig"] | components["schemas"]["DateConfig"] | components["schemas"]["BudgetConfig"] | components["schemas"]["FeedbackConfig"] | components["schemas"]["OpenTextConfig"] | components["schemas"]["EstimateConfig"];
            /** @default members */
            electorate: components["schemas"]["Electorate"];
            /** Quorumpercent */
            quorumPercent?: number | null;
            /** Quorumcount */
            quorumCount?: number | null;
            /**
             * Paperballots
             * @default false
             */
            paperBallots: boolean;
            /**
             * Anonymous
             * @description If omitted, it equals paperBallots.
             * @default false
             */
            anonymous: boolean;
            /**
             * Liveresults
             * @description If omitted, it is the opposite of anonymous.
             */
            liveResults: boolean;
            /**
             * Description
             * @default
             */
            description: string;
            /**
             * Opensat
             * @description Null opens the poll at once.
             */
            opensAt?: string | null;
            /**
             * Closesat
             * Format: date-time
             */
            closesAt: string;
            /**
             * Tiedpollid
             * @description The closed poll of which this one is the runoff.
             */
            tiedPollId?: string | null;
            /**
             * Timezone
             * @description Of the dates and times on blank paper ballots.
             * @default UTC
             */
            timeZone: string;
        };
        /** PollDetail */
        PollDetail: {
            textFormat: components["schemas"]["TextFormat"];
            /** @description The viewer's language, if the item's text fields hold a translation. */
            translationLanguage: components["schemas"]["Language"] | null;
            /** @description Null if the item's text fields hold the original. */
            original: components["schemas"]["PollTextResponse"] | null;
            /** Translations */
            translations: {
                [key: string]: components["schemas"]["PollTranslation"];
            };
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            kind: components["schemas"]["PollKind"];
            /** Question */
            question: string;
            status: components["schemas"]["PollStatus"];
            /** Anonymous */
            anonymous: boolean;
            electorate: components["schemas"]["Electorate"];
            /**
             * Opensat
             * Format: date-time
             */
            opensAt: string;
            /**
             * Closesat
             * Format: date-time
             */
            closesAt: string;
            /**
             * Meetingid
             * @description Such a poll's times are far ahead until the chair opens and closes it.
             */
            meetingId?: string | null;
            /** Ballotcount */
            ballotCount: number;
            /** Eligiblecount */
            eligibleCount: number;
            /** Replycount */
            replyCount: number;
            /** Hasvoted */
            hasVoted: boolean;
            /**
             * Haspendingballot
             * @description A proxy holder can have one after voting.
             */
            hasPendingBallot: boolean;
            /** Haspaperballot */
            hasPaperBallot: boolean;
            /** Canvote */
            canVote: boolean;
            author: components["schemas"]["UserSummary"] | null;
            /** Description */
            description: string;
            /**
             * Latetranslationtimes
             * @description The translations that were added after the first ballot.
             */
            lateTranslationTimes: {
                [key: string]: string;
            };
            /**
             * Addenda
             * @description Oldest first.
             */
            addenda: components["schemas"]["Addendum"][];
            /** @description Null before the opening, and in a kind without lots. */
            lot: components["schemas"]["PollLot"] | null;
            /** Options */
            options: components["schemas"]["PollOption"][];
            /** Config */
            config: components["schemas"]["SingleChoiceConfig"] | components["schemas"]["MotionConfig"] | components["schemas"]["MultipleChoiceConfig"] | components["schemas"]["ApprovalConfig"] | components["schemas"]["RankedConfig"] | components["schemas"]["ScoringConfig"] | components["schemas"]["LikertConfig"] | components["schemas"]["DateConfig"] | components["schemas"]["BudgetConfig"] | components["schemas"]["FeedbackConfig"] | components["schemas"]["OpenTextConfig"] | components["schemas"]["EstimateConfig"];
            /** Quorumpercent */
            quorumPercent: number | null;
            /** Quorumcount */
            quorumCount: number | null;
            /**
             * Requiredballotcount
             * @description Either quorum as a number, once known.
             */
            requiredBallotCount: number | null;
            /** Paperballots */
            paperBallots: boolean;
            /** Issuedpapercount */
            issuedPaperCount: number;
            /** Isteller */
            isTeller: boolean;
            meetingVote?: components["schemas"]["MeetingVote"] | null;
            /** @description Set once papers are confirmed. */
            tellers?: components["schemas"]["PollTellers"] | null;
            ineligibilityReason?: components["schemas"]["IneligibilityReason"] | null;
            /** Liveresults */
            liveResults: boolean;
            /** Revision */
            revision: number;
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /** Canmanage */
            canManage: boolean;
            /** Endedearly */
            endedEarly: boolean;
            /** Endedbyoperator */
            endedByOperator: boolean;
            endedBy?: components["schemas"]["UserSummary"] | null;
            outcome?: components["schemas"]["PollOutcome"] | null;
            /**
             * Eventid
             * @description The scheduled event created from it.
             */
            eventId?: string | null;
            /**
             * Runoffid
             * @description Its runoff, unless cancelled.
             */
            runoffId?: string | null;
            /** @description Null while they are hidden. */
            results?: components["schemas"]["PollResults"] | null;
        };
        /**
         * PollKind
         * @enum {string}
         */
        PollKind: "single_choice" | "yes_no" | "yes_no_abstain" | "multiple_choice" | "approval" | "ranked" | "scoring" | "likert" | "date" | "budget" | "feature_feedback" | "open_text" | "numeric_estimate";
        /** PollLot */
        PollLot: {
            /**
             * Seedhash
             * @description SHA-256 of the seed's text, in hexadecimal.
             */
            seedHash: string;
            /**
             * Seed
             * @description Null until the poll has closed.
             */
            seed: string | null;
        };
        /**
         * PollOption
         * @description A stored `OptionContent`. It has no validators, because every read of a poll builds it.
         */
        PollOption: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /** Description */
            description?: string;
            /** Translationkey */
            translationKey?: string;
            /** Date */
            date?: string | null;
            /** Startsat */
            startsAt?: string | null;
            /** Endsat */
            endsAt?: string | null;
        };
        /** PollOutcome */
        PollOutcome: {
            /** Text */
            text: string;
            author: components["schemas"]["UserSummary"] | null;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
        };
        /**
         * PollPhase
         * @enum {string}
         */
        PollPhase: "open" | "upcoming" | "ended";
        /** PollResults */
        PollResults: {
            /**
             * Ballotcount
             * @description The valid ballots, from the app and on paper.
             */
            ballotCount: number;
            /**
             * Papercount
             * @description The valid paper ballots.
             */
            paperCount: number;
            /**
             * Spoiledcount
             * @description They count toward the turnout and the quorum only.
             */
            spoiledCount: number;
            /** Eligiblecount */
            eligibleCount: number;
            /**
             * Quorumreached
             * @description Null if the poll has no quorum.
             */
            quorumReached: boolean | null;
            /** Tally */
            tally: components["schemas"]["PluralityTally"] | components["schemas"]["MotionTally"] | components["schemas"]["RankedTally"] | components["schemas"]["ScoringTally"] | components["schemas"]["LikertTally"] | components["schemas"]["DateTally"] | components["schemas"]["BudgetTally"] | components["schemas"]["FeedbackTally"] | components["schemas"]["OpenTextTally"] | components["schemas"]["EstimateTally"];
        };
        /**
         * PollStatus
         * @enum {string}
         */
        PollStatus: "draft" | "open" | "counting" | "closed" | "cancelled";
        /** PollSummary */
        PollSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            kind: components["schemas"]["PollKind"];
            /** Question */
            question: string;
            status: components["schemas"]["PollStatus"];
            /** Anonymous */
            anonymous: boolean;
            electorate: components["schemas"]["Electorate"];
            /**
             * Opensat
             * Format: date-time
             */
            opensAt: string;
            /**
             * Closesat
             * Format: date-time
             */
            closesAt: string;
            /**
             * Meetingid
             * @description Such a poll's times are far ahead until the chair opens and closes it.
             */
            meetingId?: string | null;
            /** Ballotcount */
            ballotCount: number;
            /** Eligiblecount */
            eligibleCount: number;
            /** Replycount */
            replyCount: number;
            /** Hasvoted */
            hasVoted: boolean;
            /**
             * Haspendingballot
             * @description A proxy holder can have one after voting.
             */
            hasPendingBallot: boolean;
            /** Haspaperballot */
            hasPaperBallot: boolean;
            /** Canvote */
            canVote: boolean;
        };
        /** PollTellers */
        PollTellers: {
            enteredBy: components["schemas"]["UserSummary"] | null;
            confirmedBy: components["schemas"]["UserSummary"] | null;
            /**
             * Isselfconfirmed
             * @description A sole organizer did both.
             */
            isSelfConfirmed: boolean;
        };
        /** PollTextResponse */
        PollTextResponse: {
            /** Question */
            question: string;
            /** Description */
            description: string;
            /** Options */
            options: components["schemas"]["PollOption"][];
        };
        /** PollTranslation */
        PollTranslation: {
            /**
             * Isoutdated
             * @description If true, its readers get the original.
             */
            isOutdated: boolean;
            /** Question */
            question: string;
            /** Description */
            description: string;
            /** Options */
            options: components["schemas"]["OptionTranslation"][];
        };
        /**
         * PollTranslationRequest
         * @description Readers get the original of an empty description or label.
         */
        PollTranslationRequest: {
            /**
             * Matchesoriginal
             * @description Whether it translates the original of this request. If omitted, a changed translation does, and an unchanged one becomes outdated when the original changes.
             */
            matchesOriginal?: boolean | null;
            /** Question */
            question: string;
            /**
             * Description
             * @default
             */
            description: string;
            /**
             * Options
             * @description Empty, or one for each of the poll's options, in their order.
             */
            options?: components["schemas"]["OptionTranslationRequest"][];
        };
        /** PollUpdate */
        PollUpdate: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            /** @description If omitted, a new item is Markdown and an edit keeps the format. */
            textFormat?: components["schemas"]["TextFormat"] | null;
            /**
             * Translations
             * @description An edit keeps a language that is omitted. Null removes it.
             */
            translations?: {
                [key: string]: components["schemas"]["PollTranslationRequest"] | null;
            } | null;
            kind: components["schemas"]["PollKind"];
            /** Question */
            question: string;
            /** Options */
            options?: components["schemas"]["OptionContent"][];
            /**
             * Config
             * @description May omit its kind, or be omitted if it has no fields.
             */
            config: components["schemas"]["SingleChoiceConfig"] | components["schemas"]["MotionConfig"] | components["schemas"]["MultipleChoiceConfig"] | components["schemas"]["ApprovalConfig"] | components["schemas"]["RankedConfig"] | components["schemas"]["ScoringConfig"] | components["schemas"]["LikertConfig"] | components["schemas"]["DateConfig"] | components["schemas"]["BudgetConfig"] | components["schemas"]["FeedbackConfig"] | components["schemas"]["OpenTextConfig"] | components["schemas"]["EstimateConfig"];
            /** @default members */
            electorate: components["schemas"]["Electorate"];
            /** Quorumpercent */
            quorumPercent?: number | null;
            /** Quorumcount */
            quorumCount?: number | null;
            /**
             * Paperballots
             * @default false
             */
            paperBallots: boolean;
            /**
             * Anonymous
             * @description If omitted, it equals paperBallots.
             * @default false
             */
            anonymous: boolean;
            /**
             * Liveresults
             * @description If omitted, it is the opposite of anonymous.
             */
            liveResults: boolean;
            /**
             * Description
             * @default
             */
            description: string;
            /**
             * Opensat
             * @description Null opens the poll at once.
             */
            opensAt?: string | null;
            /**
             * Closesat
             * Format: date-time
             */
            closesAt: string;
        };
        /** PostContent */
        PostContent: {
            /**
             * Imageids
             * @description All images, in display order. An edit without it changes none.
             */
            imageIds?: string[] | null;
            /**
             * Imagedescriptions
             * @description For screen readers.
             */
            imageDescriptions?: components["schemas"]["ImageDescription"][];
            /**
             * Body
             * @default
             */
            body: string;
            /**
             * Mentions
             * @description In the order of the body.
             */
            mentions?: components["schemas"]["MentionedMember"][];
        };
        /** PostCreate */
        PostCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /**
             * Imageids
             * @description All images, in display order. An edit without it changes none.
             */
            imageIds?: string[] | null;
            /**
             * Imagedescriptions
             * @description For screen readers.
             */
            imageDescriptions?: components["schemas"]["ImageDescription"][];
            /**
             * Body
             * @default
             */
            body: string;
            /**
             * Mentions
             * @description In the order of the body.
             */
            mentions?: components["schemas"]["MentionedMember"][];
            /** Parentid */
            parentId?: string | null;
        };
        /** PostPage */
        PostPage: {
            /** Items */
            items: components["schemas"]["PostResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
            /** @description Null at the start of the thread, with a cursor, and without fromPostId. */
            earlierPage: components["schemas"]["EarlierPage"] | null;
        };
        /** PostResponse */
        PostResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /** Parentid */
            parentId: string | null;
            /** Isroot */
            isRoot: boolean;
            /** Depth */
            depth: number;
            status: components["schemas"]["PostStatus"];
            /**
             * Body
             * @description Null in the placeholder of a deleted or hidden post.
             */
            body: string | null;
            /** Mentions */
            mentions: components["schemas"]["MentionedMember"][];
            /** Images */
            images: components["schemas"]["ImageResponse"][];
            /** Reactions */
            reactions: components["schemas"]["ReactionCount"][];
            author: components["schemas"]["UserSummary"] | null;
            authorRole: components["schemas"]["Role"];
            /** Isauthorblocked */
            isAuthorBlocked: boolean;
            /** Isown */
            isOwn: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Editedat */
            editedAt: string | null;
        };
        /**
         * PostStatus
         * @enum {string}
         */
        PostStatus: "visible" | "hidden" | "deleted";
        /** PreferenceResponse */
        PreferenceResponse: {
            category: components["schemas"]["NotificationCategory"];
            channel: components["schemas"]["NotificationChannel"];
        };
        /** PreferenceUpdate */
        PreferenceUpdate: {
            channel: components["schemas"]["NotificationChannel"];
        };
        /** Profile */
        Profile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string | null;
            /** Photoid */
            photoId?: string | null;
            locale: components["schemas"]["Language"];
        };
        /** ProfilePhotoRequest */
        ProfilePhotoRequest: {
            /**
             * Imageid
             * @description An upload without a community. Null removes it.
             */
            imageId: string | null;
        };
        /** ProfileUpdate */
        ProfileUpdate: {
            /** Displayname */
            displayName?: string | null;
            locale?: components["schemas"]["Language"] | null;
        };
        /** ProxyRequest */
        ProxyRequest: {
            /**
             * Holderid
             * @description A voter id. From an organizer, it records a signed form.
             */
            holderId?: string | null;
            /**
             * Holderuserid
             * @description The holder's account, which is asked to accept.
             */
            holderUserId?: string | null;
        };
        /**
         * ProxyStatus
         * @enum {string}
         */
        ProxyStatus: "requested" | "accepted" | "signed";
        /** ProxySummary */
        ProxySummary: {
            holder: components["schemas"]["VoterName"];
            status: components["schemas"]["ProxyStatus"];
        };
        /** QueueCounts */
        QueueCounts: {
            /** Reportcount */
            reportCount: number;
            /** Appealcount */
            appealCount: number;
        };
        /** QuietHoursSetting */
        QuietHoursSetting: {
            window: components["schemas"]["QuietWindow"] | null;
        };
        /** QuietWindow */
        QuietWindow: {
            /**
             * Quietstart
             * Format: time
             */
            quietStart: string;
            /**
             * Quietend
             * Format: time
             */
            quietEnd: string;
            /** Timezone */
            timeZone: string;
        };
        /** RankedAnswer */
        RankedAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "ranked";
            /**
             * Optionids
             * @description Best first.
             */
            optionIds: string[];
        };
        /** RankedConfig */
        RankedConfig: {
            /**
             * Seatcount
             * @default 1
             */
            seatCount: number;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "ranked";
        };
        /** RankedTally */
        RankedTally: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "ranked";
            /** Winnerid */
            winnerId: string | null;
            /** Rounds */
            rounds: components["schemas"]["Round"][];
            /**
             * Tiedids
             * @description While the poll is open, the count stops where these options need a lot.
             */
            tiedIds?: string[];
            /** @description The count for several seats. The other fields are then empty. */
            stv?: components["schemas"]["StvTally"] | null;
        };
        /** ReactionCount */
        ReactionCount: {
            kind: components["schemas"]["ReactionKind"];
            /** Count */
            count: number;
            /**
             * Isown
             * @description Whether the count includes the viewer.
             */
            isOwn: boolean;
        };
        /** ReactionCountsEvent */
        ReactionCountsEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Type
             * @default reactions.changed
             * @constant
             */
            type: "reactions.changed";
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /** Counts */
            counts: components["schemas"]["ReactionCount"][];
        };
        /**
         * ReactionKind
         * @enum {string}
         */
        ReactionKind: "like" | "love" | "thanks" | "celebration" | "laughter" | "concern";
        /** ReactionResponse */
        ReactionResponse: {
            user: components["schemas"]["UserSummary"];
            kind: components["schemas"]["ReactionKind"];
        };
        /** ReadMarkerUpdate */
        ReadMarkerUpdate: {
            /** Postids */
            postIds?: string[];
            /**
             * Lastpostnumber
             * @description Also marks every post up to this number as read.
             */
            lastPostNumber?: number | null;
        };
        /**
         * ReadyMessage
         * @description Sent after authentication, and again whenever events may have been missed.
         */
        ReadyMessage: {
            /**
             * Type
             * @default ready
             * @constant
             */
            type: "ready";
            /**
             * Iscurrent
             * @description If false, the client refetches everything.
             */
            isCurrent: boolean;
            /**
             * Refetchdelayms
             * @description Grows with the number of clients that refetch.
             */
            refetchDelayMs: number;
        };
        /**
         * RealtimeEvent
         * @description Tells a client what to refetch. It carries ids only.
         */
        RealtimeEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            type: components["schemas"]["RealtimeEventType"];
            /**
             * Communityid
             * @description Null for profile.updated.
             */
            communityId: string | null;
        };
        /**
         * RealtimeEventType
         * @description refId is the thread for post events, the event for rsvp.changed, else the named resource.
         * @enum {string}
         */
        RealtimeEventType: "post.created" | "post.updated" | "reactions.changed" | "poll.updated" | "ballot.changed" | "rsvp.changed" | "event.updated" | "meeting.updated" | "agenda_item.updated" | "agenda.changed" | "attendance.changed" | "participation.changed" | "minutes.updated" | "announcement.updated" | "acknowledgement.created" | "poll.status_changed" | "file.updated" | "community.updated" | "notification.created" | "access.changed" | "members.changed" | "roster.changed" | "join_requests.changed" | "moderation.changed" | "profile.updated";
        /** Recipient */
        Recipient: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Photoid */
            photoId?: string | null;
            /** Subcommunityids */
            subCommunityIds: string[];
        };
        /** RecordedAttendee */
        RecordedAttendee: {
            /**
             * Displayname
             * @description Null if the account or entry is gone.
             */
            displayName: string | null;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Household */
            household: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["AttendanceRole"];
            /** @description Also set if a voter was represented in part. */
            holder: components["schemas"]["VoterName"] | null;
        };
        /** Recurrence */
        Recurrence: {
            frequency: components["schemas"]["Frequency"];
            /**
             * Interval
             * @description In weeks or months.
             * @default 1
             */
            interval: number;
            /**
             * Weekdays
             * @description Monday is 1. Defaults to the weekday of the start.
             */
            weekdays?: number[];
            /**
             * @description What each month shares with the start. A month without that date uses its last day, and a fifth weekday counts as the last.
             * @default date
             */
            monthlyPattern: components["schemas"]["MonthlyPattern"];
            /**
             * Until
             * Format: date
             * @description Inclusive, in timeZone.
             */
            until: string;
            /** Timezone */
            timeZone: string;
            /** Excludeddates */
            excludedDates?: string[];
        };
        /** RecurrencePreview */
        RecurrencePreview: {
            /**
             * Dates
             * @description Includes those in excludedDates.
             */
            dates: string[];
        };
        /** RecurrencePreviewRequest */
        RecurrencePreviewRequest: {
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            recurrence: components["schemas"]["Recurrence"];
        };
        /**
         * RefType
         * @description What a notification's refId identifies, and therefore which screen it opens.
         * @enum {string}
         */
        RefType: "announcement" | "poll" | "event" | "thread" | "file" | "moderation_action" | "community" | "own_join_request" | "join_requests" | "reports" | "appeals";
        /** ReminderReach */
        ReminderReach: {
            /**
             * Optedoutcount
             * @description The reminder's recipients whose channel is off.
             */
            optedOutCount: number;
        };
        /** ReportCreate */
        ReportCreate: {
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            targetType: components["schemas"]["TargetType"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            reason: components["schemas"]["ReportReason"];
            /**
             * Note
             * @default
             */
            note: string;
        };
        /**
         * ReportReason
         * @enum {string}
         */
        ReportReason: "spam" | "abuse" | "off_topic" | "private_info" | "other";
        /** ReportResponse */
        ReportResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["ReportStatus"];
        };
        /**
         * ReportStatus
         * @enum {string}
         */
        ReportStatus: "open" | "dismissed" | "actioned";
        /**
         * ReportedItem
         * @description The open reports of one target. Reporters are never named.
         */
        ReportedItem: {
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            targetType: components["schemas"]["TargetType"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            /** @description Null if it has been deleted. */
            target: components["schemas"]["Target"] | null;
            affectedUser: components["schemas"]["UserSummary"] | null;
            /** Reportercount */
            reporterCount: number;
            /**
             * Reasons
             * @description The most frequent first.
             */
            reasons: components["schemas"]["ReportReason"][];
            /** Notes */
            notes: string[];
            /** Canmute */
            canMute: boolean;
            /** Dismissalrestorestarget */
            dismissalRestoresTarget: boolean;
        };
        /** ReportedText */
        ReportedText: {
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Images */
            images: components["schemas"]["ImageResponse"][];
        };
        /**
         * ReviewKind
         * @enum {string}
         */
        ReviewKind: "join_requests" | "reports" | "appeals";
        /**
         * ReviewQueue
         * @description Items that wait for the viewer's decision, in a community and those below it.
         */
        ReviewQueue: {
            kind: components["schemas"]["ReviewKind"];
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Itemcount */
            itemCount: number;
        };
        /**
         * Role
         * @description Roles in ascending order. Each role has the permissions of the roles before it.
         * @enum {string}
         */
        Role: "member" | "moderator" | "organizer";
        /** RoleUpdate */
        RoleUpdate: {
            role: components["schemas"]["Role"];
        };
        /** RosterEntryCreate */
        RosterEntryCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** Displayname */
            displayName: string;
            /** Household */
            household?: string | null;
            /** Email */
            email?: string | null;
            language?: components["schemas"]["Language"] | null;
            /** Subcommunityid */
            subCommunityId?: string | null;
            /**
             * Isvoting
             * @default true
             */
            isVoting: boolean;
        };
        /** RosterEntryResponse */
        RosterEntryResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Version */
            version: number;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Displayname
             * @description Null after the linked account's deletion.
             */
            displayName: string | null;
            /** Household */
            household: string | null;
            /** Householdid */
            householdId: string | null;
            /** Email */
            email: string | null;
            language: components["schemas"]["Language"] | null;
            /** Subcommunityid */
            subCommunityId: string | null;
            /** Isvoting */
            isVoting: boolean;
            /** Isdesignatedvoter */
            isDesignatedVoter: boolean;
            /** Userid */
            userId: string | null;
            /**
             * Membername
             * @description Null unless userId is a current member.
             */
            memberName: string | null;
            /** Invitedat */
            invitedAt: string | null;
            /** Caninvite */
            canInvite: boolean;
        };
        /** RosterEntryUpdate */
        RosterEntryUpdate: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
            /** Displayname */
            displayName: string;
            /** Household */
            household?: string | null;
            /** Email */
            email?: string | null;
            language?: components["schemas"]["Language"] | null;
            /** Subcommunityid */
            subCommunityId?: string | null;
            /**
             * Isvoting
             * @default true
             */
            isVoting: boolean;
        };
        /**
         * RosterFilter
         * @enum {string}
         */
        RosterFilter: "all" | "not_in_app" | "no_household";
        /** RosterInvitationRequest */
        RosterInvitationRequest: {
            /**
             * Entryids
             * @description By default, the next 500 entries that can be invited.
             */
            entryIds?: string[] | null;
        };
        /** RosterInvitationResult */
        RosterInvitationResult: {
            /** Invitedcount */
            invitedCount: number;
        };
        /** RosterLink */
        RosterLink: {
            /**
             * Userid
             * @description Null removes the link.
             */
            userId: string | null;
        };
        /**
         * RosterMatch
         * @description An unlinked entry that has the viewer's verified address.
         */
        RosterMatch: {
            /**
             * Entryid
             * Format: uuid
             */
            entryId: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Displayname */
            displayName: string;
            /** Household */
            household: string | null;
        };
        /** RosterSummary */
        RosterSummary: {
            /** Entrycount */
            entryCount: number;
            /** Householdcount */
            householdCount: number;
            /** Notinappcount */
            notInAppCount: number;
            /**
             * Invitablecount
             * @description Entries that an e-mail invitation would go to.
             */
            invitableCount: number;
        };
        /** Round */
        Round: {
            /**
             * Votecounts
             * @description Continuing options only.
             */
            voteCounts: {
                [key: string]: number;
            };
            /**
             * Exhaustedcount
             * @description Ballots without a continuing option, cumulative.
             */
            exhaustedCount: number;
            /** Eliminatedid */
            eliminatedId?: string | null;
            tieBreak?: components["schemas"]["TieBreak"] | null;
        };
        /**
         * RsvpAnswer
         * @enum {string}
         */
        RsvpAnswer: "going" | "maybe" | "no" | "waitlisted";
        /** RsvpCounts */
        RsvpCounts: {
            /** Goingcount */
            goingCount: number;
            /** Maybecount */
            maybeCount: number;
            /** Nocount */
            noCount: number;
            /** Guestcount */
            guestCount: number;
            /** Waitlistcount */
            waitlistCount: number;
        };
        /** RsvpCountsEvent */
        RsvpCountsEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Type
             * @default rsvp.changed
             * @constant
             */
            type: "rsvp.changed";
            counts: components["schemas"]["RsvpCounts"];
        };
        /** RsvpRequest */
        RsvpRequest: {
            /**
             * Guestcount
             * @description If omitted, a member who is going or waitlisted keeps their guests.
             */
            guestCount?: number | null;
            /**
             * Utcoffsetminutes
             * @description The viewer's offset. It positions all-day events.
             * @default -720
             */
            utcOffsetMinutes: number;
            /**
             * Answer
             * @enum {string}
             */
            answer: "going" | "maybe" | "no";
        };
        /** ScoringAnswer */
        ScoringAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "scoring";
            /** Scores */
            scores: {
                [key: string]: number;
            };
        };
        /** ScoringConfig */
        ScoringConfig: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "scoring";
        };
        /** ScoringTally */
        ScoringTally: {
            /**
             * Winnerids
             * @description Several ids are a tie. Empty if nothing won.
             */
            winnerIds: string[];
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "scoring";
            /**
             * Options
             * @description Best first.
             */
            options: components["schemas"]["OptionScore"][];
        };
        /** SearchResult */
        SearchResult: {
            type: components["schemas"]["SearchResultType"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Title */
            title: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Excerpt
             * @description The text around the first matching word.
             */
            excerpt: components["schemas"]["ExcerptSegment"][];
            /**
             * Postid
             * @description The first matching post of a thread.
             */
            postId: string | null;
        };
        /**
         * SearchResultType
         * @enum {string}
         */
        SearchResultType: "announcement" | "poll" | "thread" | "event" | "file" | "directory" | "minutes";
        /** SeenFiles */
        SeenFiles: {
            /** Fileids */
            fileIds: string[];
        };
        /**
         * SeriesScope
         * @description Whether a request applies to one event, or also to the later occurrences of its series.
         *
         *     `batch` limits the later occurrences to those that were created together with the event.
         * @enum {string}
         */
        SeriesScope: "this" | "following" | "batch";
        /** SeriesSummary */
        SeriesSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            frequency: components["schemas"]["Frequency"];
            /** Interval */
            interval: number;
            /**
             * Weekdays
             * @description Monday is 1.
             */
            weekdays: number[];
            monthlyPattern: components["schemas"]["MonthlyPattern"];
            /**
             * Lastdate
             * @description Of the last occurrence that is not cancelled.
             */
            lastDate: string | null;
            /**
             * Extensiondate
             * Format: date
             * @description The first future date that would continue it.
             */
            extensionDate: string;
            /**
             * Precedingdates
             * @description Set if a start on extensionDate would change the rule, as 30 April changes day 31. An extension then starts on the first of these dates, and excludes them.
             */
            precedingDates: string[];
        };
        /** ServerInfo */
        ServerInfo: {
            /** Name */
            name: string;
            /** Apiversion */
            apiVersion: number;
            /** Minapiversion */
            minApiVersion: number;
            links: components["schemas"]["OperatorLinks"];
        };
        /**
         * SharedContentType
         * @enum {string}
         */
        SharedContentType: "announcement" | "poll" | "event";
        /** ShowOfHands */
        ShowOfHands: {
            /**
             * Allowsnoquorum
             * @description Otherwise no quorum gets a 409.
             * @default false
             */
            allowsNoQuorum: boolean;
            /** @description paperCount is the number of voters who took part. */
            totals: components["schemas"]["PaperTotals"];
        };
        /** SignInResponse */
        SignInResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["Profile"];
        };
        /** SingleChoiceAnswer */
        SingleChoiceAnswer: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "single_choice";
            /** Optionid */
            optionId: string;
        };
        /** SingleChoiceConfig */
        SingleChoiceConfig: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "single_choice";
        };
        /** SlotAvailability */
        SlotAvailability: {
            /** Optionid */
            optionId: string;
            /** Yescount */
            yesCount: number;
            /** Maybecount */
            maybeCount: number;
            /** Nocount */
            noCount: number;
        };
        /** StvStage */
        StvStage: {
            /** @description Null in the stage of first preferences. */
            transfer: components["schemas"]["StvTransfer"] | null;
            /**
             * Votetotals
             * @description Of every option, after the transfer.
             */
            voteTotals: {
                [key: string]: number;
            };
            /**
             * Nontransferabletotal
             * @description Votes without a continuing option, and truncated fractions. Cumulative.
             */
            nonTransferableTotal: number;
            /**
             * Electedids
             * @description The options that reach the quota in this stage.
             */
            electedIds: string[];
        };
        /** StvTally */
        StvTally: {
            /** Quota */
            quota: number;
            /**
             * Winnerids
             * @description In order of election, the last possibly below quota.
             */
            winnerIds: string[];
            /** Stages */
            stages: components["schemas"]["StvStage"][];
            /**
             * Tiedids
             * @description While the poll is open, the count stops where these options need a lot.
             */
            tiedIds: string[];
        };
        /** StvTransfer */
        StvTransfer: {
            /** Optionid */
            optionId: string;
            /**
             * Reason
             * @enum {string}
             */
            reason: "surplus" | "exclusion";
            /** Votes */
            votes: number;
            tieBreak: components["schemas"]["TieBreak"] | null;
        };
        /** SubCommunityCreate */
        SubCommunityCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /** Name */
            name: string;
            /**
             * Description
             * @default
             */
            description: string;
            /**
             * Isopen
             * @default false
             */
            isOpen: boolean;
        };
        /**
         * SubjectType
         * @enum {string}
         */
        SubjectType: "general" | "poll" | "event" | "announcement";
        /**
         * SubscriptionMessage
         * @description Describes what the client shows. Each one replaces the previous one.
         */
        SubscriptionMessage: {
            /** @description Defaults to the account's. */
            language?: components["schemas"]["Language"] | null;
            /**
             * Watches
             * @description Null receives every counter.
             */
            watches?: components["schemas"]["Watch"][] | null;
        };
        /**
         * SubscriptionState
         * @enum {string}
         */
        SubscriptionState: "following" | "muted";
        /** SubscriptionUpdate */
        SubscriptionUpdate: {
            state: components["schemas"]["SubscriptionState"];
        };
        /**
         * Succession
         * @description A root community whose last organizer is the user.
         */
        Succession: {
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** Communityname */
            communityName: string;
            /** @description Null if the user is the last member, so that the community will be deleted. */
            defaultSuccessor: components["schemas"]["UserSummary"] | null;
        };
        /**
         * Target
         * @description A reported item as a moderator sees it.
         */
        Target: {
            type: components["schemas"]["TargetType"];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /** @description The author, uploader or reported user. */
            author: components["schemas"]["UserSummary"] | null;
            /**
             * Title
             * @description The title, file name or poll question.
             */
            title: string;
            /** Body */
            body: string;
            /** Images */
            images: components["schemas"]["ImageResponse"][];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Ishidden */
            isHidden: boolean;
            /** @description The earliest reported text that differs from the current one. */
            reportedText: components["schemas"]["ReportedText"] | null;
        };
        /**
         * TargetType
         * @enum {string}
         */
        TargetType: "post" | "announcement" | "file" | "user" | "comment";
        /** TaskRequest */
        TaskRequest: {
            /**
             * Id
             * Format: uuid
             * @description An edit keeps the sign-ups of this id.
             */
            id?: string;
            /** Title */
            title: string;
            /**
             * Slotcount
             * @default 1
             */
            slotCount: number;
        };
        /** TaskResponse */
        TaskResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /** Slotcount */
            slotCount: number;
            /** Volunteers */
            volunteers: components["schemas"]["UserSummary"][];
            /** Issignedup */
            isSignedUp: boolean;
        };
        /**
         * TextFormat
         * @enum {string}
         */
        TextFormat: "plain" | "markdown";
        /** ThreadCreate */
        ThreadCreate: {
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating a request with the same id creates nothing.
             */
            id?: string;
            /**
             * Imageids
             * @description All images, in display order. An edit without it changes none.
             */
            imageIds?: string[] | null;
            /**
             * Imagedescriptions
             * @description For screen readers.
             */
            imageDescriptions?: components["schemas"]["ImageDescription"][];
            /** Body */
            body: string;
            /**
             * Mentions
             * @description In the order of the body.
             */
            mentions?: components["schemas"]["MentionedMember"][];
            /** Title */
            title: string;
        };
        /** ThreadDetail */
        ThreadDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Title
             * @description Empty if hidden or deleted.
             */
            title: string;
            subjectType: components["schemas"]["SubjectType"];
            /** Subjectid */
            subjectId: string | null;
            /** Replycount */
            replyCount: number;
            /** Lastpostnumber */
            lastPostNumber: number;
            /**
             * Lastactivityat
             * Format: date-time
             */
            lastActivityAt: string;
            /** Firstunreadpostid */
            firstUnreadPostId: string | null;
            /**
             * Unreadpostids
             * @description The first 1000, in display order.
             */
            unreadPostIds: string[];
            /**
             * Lastpostid
             * @description The last in display order.
             */
            lastPostId: string | null;
            /** Canedittitle */
            canEditTitle: boolean;
            subscription: components["schemas"]["SubscriptionState"] | null;
            /** @description The viewer's mute, which disables the composer. */
            mute: components["schemas"]["Mute"] | null;
        };
        /** ThreadSummary */
        ThreadSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Title
             * @description Empty if hidden or deleted.
             */
            title: string;
            subjectType: components["schemas"]["SubjectType"];
            /** Subjectid */
            subjectId: string | null;
            /** Replycount */
            replyCount: number;
            /** Lastpostnumber */
            lastPostNumber: number;
            /**
             * Lastactivityat
             * Format: date-time
             */
            lastActivityAt: string;
            /** Unreadcount */
            unreadCount: number;
            /**
             * Latestexcerpt
             * @description Null if the viewer has blocked its author.
             */
            latestExcerpt: string | null;
            /** Latestauthorname */
            latestAuthorName: string | null;
        };
        /** ThreadUpdate */
        ThreadUpdate: {
            /** Title */
            title: string;
        };
        /**
         * ThresholdBase
         * @enum {string}
         */
        ThresholdBase: "votes_cast" | "eligible_voters";
        /** TieBreak */
        TieBreak: {
            /** Tiedids */
            tiedIds: string[];
            /**
             * Roundnumber
             * @description The deciding earlier round. Null for a lot.
             */
            roundNumber: number | null;
        };
        /** UnreadCount */
        UnreadCount: {
            /** Count */
            count: number;
        };
        /** UnreadCountEvent */
        UnreadCountEvent: {
            /**
             * Refid
             * Format: uuid
             */
            refId: string;
            /**
             * Refetchwindowms
             * @description Set for a large audience. A client refetches at a random time within it.
             */
            refetchWindowMs?: number | null;
            /**
             * Type
             * @default notification.created
             * @constant
             */
            type: "notification.created";
            /** Unreadcount */
            unreadCount: number;
        };
        /**
         * UserSummary
         * @description What other members see of a user. It never includes the e-mail address.
         */
        UserSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Photoid */
            photoId?: string | null;
        };
        /** ValidationError */
        ValidationError: {
            /** Location */
            loc: (string | number)[];
            /** Message */
            msg: string;
            /** Error Type */
            type: string;
            /** Input */
            input?: unknown;
            /** Context */
            ctx?: Record<string, never>;
        };
        /** VersionedRequest */
        VersionedRequest: {
            /**
             * Expectedversion
             * @description The version that the user saw. Any other refuses the request.
             */
            expectedVersion?: number | null;
        };
        /** VoteOpening */
        VoteOpening: {
            /**
             * Allowsnoquorum
             * @description Otherwise no quorum gets a 409.
             * @default false
             */
            allowsNoQuorum: boolean;
        };
        /** VoteSummary */
        VoteSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["PollKind"];
            /** Question */
            question: string;
            status: components["schemas"]["PollStatus"];
            /**
             * Eligiblecount
             * @description 0 if the vote has not opened.
             */
            eligibleCount: number;
            /** Anonymous */
            anonymous: boolean;
            /** Paperballots */
            paperBallots: boolean;
            /**
             * Motionid
             * @description Set in an amendment.
             */
            motionId: string | null;
            /** Isamendable */
            isAmendable: boolean;
            /** Isamended */
            isAmended: boolean;
            /** Quorumreached */
            quorumReached: boolean | null;
            /**
             * Passed
             * @description Null unless it is a decided motion or amendment.
             */
            passed: boolean | null;
            /**
             * Pendingvoterids
             * @description The ballots that the viewer has yet to cast. Null is the viewer's own.
             */
            pendingVoterIds: (string | null)[];
        };
        /** Voter */
        Voter: {
            /**
             * Displayname
             * @description Null if the account or entry is gone.
             */
            displayName: string | null;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Household */
            household: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Subcommunityname */
            subCommunityName: string | null;
            /**
             * Isentryremoved
             * @description Such a voter keeps their vote in this poll.
             */
            isEntryRemoved: boolean;
            /** @description Who votes for them by proxy. */
            holder: components["schemas"]["VoterName"] | null;
            status: components["schemas"]["VoterStatus"];
        };
        /** VoterName */
        VoterName: {
            /**
             * Displayname
             * @description Null if the account or entry is gone.
             */
            displayName: string | null;
            /**
             * Nametag
             * @description Tells apart namesakes in lists of people, on posts and on files.
             */
            nameTag?: string | null;
            /** Household */
            household: string | null;
        };
        /**
         * VoterStatus
         * @enum {string}
         */
        VoterStatus: "pending" | "voted" | "paper_issued";
        /** Watch */
        Watch: {
            /**
             * Type
             * @enum {string}
             */
            type: "poll.updated" | "reactions.changed";
            /**
             * Communityid
             * Format: uuid
             */
            communityId: string;
            /**
             * Refid
             * @description One item, whose current counts follow. Null is every item.
             */
            refId?: string | null;
        };
        /** Wording */
        Wording: {
            /** Question */
            question: string;
            /** Description */
            description: string;
            textFormat: components["schemas"]["TextFormat"];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type AboutPage = components['schemas']['AboutPage'];
export type Acknowledgement = components['schemas']['Acknowledgement'];
export type AcknowledgementCountsEvent = components['schemas']['AcknowledgementCountsEvent'];
export type AcknowledgementProgress = components['schemas']['AcknowledgementProgress'];
export type ActionCreate = components['schemas']['ActionCreate'];
export type ActionResponse = components['schemas']['ActionResponse'];
export type ActionType = components['schemas']['ActionType'];
export type Addendum = components['schemas']['Addendum'];
export type AddendumCreate = components['schemas']['AddendumCreate'];
export type Agenda = components['schemas']['Agenda'];
export type AgendaEvent = components['schemas']['AgendaEvent'];
export type AgendaItemCreate = components['schemas']['AgendaItemCreate'];
export type AgendaItemDetail = components['schemas']['AgendaItemDetail'];
export type AgendaItemSummary = components['schemas']['AgendaItemSummary'];
export type AgendaItemUpdate = components['schemas']['AgendaItemUpdate'];
export type AmendmentCreate = components['schemas']['AmendmentCreate'];
export type AnnouncementCreate = components['schemas']['AnnouncementCreate'];
export type AnnouncementDeletion = components['schemas']['AnnouncementDeletion'];
export type AnnouncementDetail = components['schemas']['AnnouncementDetail'];
export type AnnouncementStatus = components['schemas']['AnnouncementStatus'];
export type AnnouncementSummary = components['schemas']['AnnouncementSummary'];
export type AnnouncementTextResponse = components['schemas']['AnnouncementTextResponse'];
export type AnnouncementTranslation = components['schemas']['AnnouncementTranslation'];
export type AnnouncementTranslationRequest = components['schemas']['AnnouncementTranslationRequest'];
export type AnnouncementUpdate = components['schemas']['AnnouncementUpdate'];
export type AnnouncementVersionResponse = components['schemas']['AnnouncementVersionResponse'];
export type AppealCreate = components['schemas']['AppealCreate'];
export type AppealDecision = components['schemas']['AppealDecision'];
export type AppealResponse = components['schemas']['AppealResponse'];
export type AppealRestriction = components['schemas']['AppealRestriction'];
export type AppealStatus = components['schemas']['AppealStatus'];
export type ApprovalAnswer = components['schemas']['ApprovalAnswer'];
export type ApprovalConfig = components['schemas']['ApprovalConfig'];
export type AttendanceCounts = components['schemas']['AttendanceCounts'];
export type AttendanceCountsEvent = components['schemas']['AttendanceCountsEvent'];
export type AttendanceRole = components['schemas']['AttendanceRole'];
export type Attendee = components['schemas']['Attendee'];
export type AuthenticationMessage = components['schemas']['AuthenticationMessage'];
export type BallotReceipt = components['schemas']['BallotReceipt'];
export type BallotRequest = components['schemas']['BallotRequest'];
export type BudgetAnswer = components['schemas']['BudgetAnswer'];
export type BudgetConfig = components['schemas']['BudgetConfig'];
export type BudgetTally = components['schemas']['BudgetTally'];
export type BulkApproval = components['schemas']['BulkApproval'];
export type BulkApprovalResult = components['schemas']['BulkApprovalResult'];
export type CalendarFeedResponse = components['schemas']['CalendarFeedResponse'];
export type CheckInCode = components['schemas']['CheckInCode'];
export type CheckInRequest = components['schemas']['CheckInRequest'];
export type Checklist = components['schemas']['Checklist'];
export type CodeRequest = components['schemas']['CodeRequest'];
export type CodeRequestResponse = components['schemas']['CodeRequestResponse'];
export type CodeVerification = components['schemas']['CodeVerification'];
export type CommentPage = components['schemas']['CommentPage'];
export type CommentTargetCreate = components['schemas']['CommentTargetCreate'];
export type CommentTargetResponse = components['schemas']['CommentTargetResponse'];
export type CommunityCreate = components['schemas']['CommunityCreate'];
export type CommunityMute = components['schemas']['CommunityMute'];
export type CommunityOverview = components['schemas']['CommunityOverview'];
export type CommunityResponse = components['schemas']['CommunityResponse'];
export type CommunityUpdate = components['schemas']['CommunityUpdate'];
export type Cover = components['schemas']['Cover'];
export type CoverRequest = components['schemas']['CoverRequest'];
export type CoverScene = components['schemas']['CoverScene'];
export type CurrentItemRequest = components['schemas']['CurrentItemRequest'];
export type Dashboard = components['schemas']['Dashboard'];
export type DateAnswer = components['schemas']['DateAnswer'];
export type DateConfig = components['schemas']['DateConfig'];
export type DateTally = components['schemas']['DateTally'];
export type DeletionPreview = components['schemas']['DeletionPreview'];
export type DeletionRequest = components['schemas']['DeletionRequest'];
export type DevicePlatform = components['schemas']['DevicePlatform'];
export type DeviceTokenUpdate = components['schemas']['DeviceTokenUpdate'];
export type DirectoryRequest = components['schemas']['DirectoryRequest'];
export type DirectoryResponse = components['schemas']['DirectoryResponse'];
export type EarlierPage = components['schemas']['EarlierPage'];
export type Electorate = components['schemas']['Electorate'];
export type ElectorateSizes = components['schemas']['ElectorateSizes'];
export type EmailAlertsSetting = components['schemas']['EmailAlertsSetting'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type EstimateAnswer = components['schemas']['EstimateAnswer'];
export type EstimateConfig = components['schemas']['EstimateConfig'];
export type EstimateTally = components['schemas']['EstimateTally'];
export type EventContent = components['schemas']['EventContent'];
export type EventCreate = components['schemas']['EventCreate'];
export type EventDetail = components['schemas']['EventDetail'];
export type EventMeeting = components['schemas']['EventMeeting'];
export type EventStatus = components['schemas']['EventStatus'];
export type EventSummary = components['schemas']['EventSummary'];
export type EventTextResponse = components['schemas']['EventTextResponse'];
export type EventTranslation = components['schemas']['EventTranslation'];
export type EventTranslationRequest = components['schemas']['EventTranslationRequest'];
export type EventUpdate = components['schemas']['EventUpdate'];
export type ExcerptSegment = components['schemas']['ExcerptSegment'];
export type Feedback = components['schemas']['Feedback'];
export type FeedbackAnswer = components['schemas']['FeedbackAnswer'];
export type FeedbackConfig = components['schemas']['FeedbackConfig'];
export type FeedbackTally = components['schemas']['FeedbackTally'];
export type FileMetadata = components['schemas']['FileMetadata'];
export type FileStore = components['schemas']['FileStore'];
export type FileUpdate = components['schemas']['FileUpdate'];
export type Frequency = components['schemas']['Frequency'];
export type HttpValidationError = components['schemas']['HTTPValidationError'];
export type Health = components['schemas']['Health'];
export type HeldProxy = components['schemas']['HeldProxy'];
export type HistogramBin = components['schemas']['HistogramBin'];
export type ImageDescription = components['schemas']['ImageDescription'];
export type ImageResponse = components['schemas']['ImageResponse'];
export type ImportColumn = components['schemas']['ImportColumn'];
export type ImportEntry = components['schemas']['ImportEntry'];
export type ImportField = components['schemas']['ImportField'];
export type ImportPreview = components['schemas']['ImportPreview'];
export type ImportProblem = components['schemas']['ImportProblem'];
export type ImportProblemCode = components['schemas']['ImportProblemCode'];
export type ImportResult = components['schemas']['ImportResult'];
export type IneligibilityReason = components['schemas']['IneligibilityReason'];
export type Invite = components['schemas']['Invite'];
export type InviteAcceptance = components['schemas']['InviteAcceptance'];
export type ItemPositionRequest = components['schemas']['ItemPositionRequest'];
export type JoinRequestResponse = components['schemas']['JoinRequestResponse'];
export type JoinStatus = components['schemas']['JoinStatus'];
export type Language = components['schemas']['Language'];
export type LanguageUsage = components['schemas']['LanguageUsage'];
export type LikertAnswer = components['schemas']['LikertAnswer'];
export type LikertConfig = components['schemas']['LikertConfig'];
export type LikertTally = components['schemas']['LikertTally'];
export type MeetingDetail = components['schemas']['MeetingDetail'];
export type MeetingPollCreate = components['schemas']['MeetingPollCreate'];
export type MeetingRules = components['schemas']['MeetingRules'];
export type MeetingStatus = components['schemas']['MeetingStatus'];
export type MeetingSummary = components['schemas']['MeetingSummary'];
export type MeetingVote = components['schemas']['MeetingVote'];
export type Member = components['schemas']['Member'];
export type MemberCounts = components['schemas']['MemberCounts'];
export type MemberCountsEvent = components['schemas']['MemberCountsEvent'];
export type MemberMutes = components['schemas']['MemberMutes'];
export type MentionedMember = components['schemas']['MentionedMember'];
export type Minutes = components['schemas']['Minutes'];
export type MinutesItem = components['schemas']['MinutesItem'];
export type MonthlyPattern = components['schemas']['MonthlyPattern'];
export type MotionAnswer = components['schemas']['MotionAnswer'];
export type MotionConfig = components['schemas']['MotionConfig'];
export type MotionTally = components['schemas']['MotionTally'];
export type MultipleChoiceAnswer = components['schemas']['MultipleChoiceAnswer'];
export type MultipleChoiceConfig = components['schemas']['MultipleChoiceConfig'];
export type Mute = components['schemas']['Mute'];
export type NamedVote = components['schemas']['NamedVote'];
export type NamedVotePage = components['schemas']['NamedVotePage'];
export type NewAnnouncementEvent = components['schemas']['NewAnnouncementEvent'];
export type NoteCreate = components['schemas']['NoteCreate'];
export type NoteResponse = components['schemas']['NoteResponse'];
export type NoteUpdate = components['schemas']['NoteUpdate'];
export type NoticeRequest = components['schemas']['NoticeRequest'];
export type NotificationCategory = components['schemas']['NotificationCategory'];
export type NotificationChannel = components['schemas']['NotificationChannel'];
export type NotificationKind = components['schemas']['NotificationKind'];
export type NotificationResponse = components['schemas']['NotificationResponse'];
export type OpenTextAnswer = components['schemas']['OpenTextAnswer'];
export type OpenTextConfig = components['schemas']['OpenTextConfig'];
export type OpenTextTally = components['schemas']['OpenTextTally'];
export type OperatorLinks = components['schemas']['OperatorLinks'];
export type OptionContent = components['schemas']['OptionContent'];
export type OptionFeedback = components['schemas']['OptionFeedback'];
export type OptionScore = components['schemas']['OptionScore'];
export type OptionTranslation = components['schemas']['OptionTranslation'];
export type OptionTranslationRequest = components['schemas']['OptionTranslationRequest'];
export type OutcomeRequest = components['schemas']['OutcomeRequest'];
export type OwnAttendance = components['schemas']['OwnAttendance'];
export type OwnBallot = components['schemas']['OwnBallot'];
export type OwnRosterEntry = components['schemas']['OwnRosterEntry'];
export type OwnRosterStatus = components['schemas']['OwnRosterStatus'];
export type OwnVoter = components['schemas']['OwnVoter'];
export type PageActionResponse = components['schemas']['Page_ActionResponse_'];
export type PageAnnouncementDeletion = components['schemas']['Page_AnnouncementDeletion_'];
export type PageAnnouncementSummary = components['schemas']['Page_AnnouncementSummary_'];
export type PageAnnouncementVersionResponse = components['schemas']['Page_AnnouncementVersionResponse_'];
export type PageAttendee = components['schemas']['Page_Attendee_'];
export type PageCommunityResponse = components['schemas']['Page_CommunityResponse_'];
export type PageEventSummary = components['schemas']['Page_EventSummary_'];
export type PageFileMetadata = components['schemas']['Page_FileMetadata_'];
export type PageJoinRequestResponse = components['schemas']['Page_JoinRequestResponse_'];
export type PageMeetingSummary = components['schemas']['Page_MeetingSummary_'];
export type PageMember = components['schemas']['Page_Member_'];
export type PageNotificationResponse = components['schemas']['Page_NotificationResponse_'];
export type PageParticipantResponse = components['schemas']['Page_ParticipantResponse_'];
export type PagePollSummary = components['schemas']['Page_PollSummary_'];
export type PagePreferenceResponse = components['schemas']['Page_PreferenceResponse_'];
export type PageReactionResponse = components['schemas']['Page_ReactionResponse_'];
export type PageRecipient = components['schemas']['Page_Recipient_'];
export type PageRecordedAttendee = components['schemas']['Page_RecordedAttendee_'];
export type PageReportedItem = components['schemas']['Page_ReportedItem_'];
export type PageRosterEntryResponse = components['schemas']['Page_RosterEntryResponse_'];
export type PageRosterMatch = components['schemas']['Page_RosterMatch_'];
export type PageSearchResult = components['schemas']['Page_SearchResult_'];
export type PageThreadSummary = components['schemas']['Page_ThreadSummary_'];
export type PageUserSummary = components['schemas']['Page_UserSummary_'];
export type PageVoter = components['schemas']['Page_Voter_'];
export type PaperCountConfirmation = components['schemas']['PaperCountConfirmation'];
export type PaperCountDetail = components['schemas']['PaperCountDetail'];
export type PaperCountUpdate = components['schemas']['PaperCountUpdate'];
export type PaperTotals = components['schemas']['PaperTotals'];
export type Papers = components['schemas']['Papers'];
export type ParticipantResponse = components['schemas']['ParticipantResponse'];
export type PartyRequest = components['schemas']['PartyRequest'];
export type PassThreshold = components['schemas']['PassThreshold'];
export type Pin = components['schemas']['Pin'];
export type PinType = components['schemas']['PinType'];
export type PluralityTally = components['schemas']['PluralityTally'];
export type PollChangeEvent = components['schemas']['PollChangeEvent'];
export type PollComment = components['schemas']['PollComment'];
export type PollCounts = components['schemas']['PollCounts'];
export type PollCountsEvent = components['schemas']['PollCountsEvent'];
export type PollCreate = components['schemas']['PollCreate'];
export type PollDetail = components['schemas']['PollDetail'];
export type PollKind = components['schemas']['PollKind'];
export type PollLot = components['schemas']['PollLot'];
export type PollOption = components['schemas']['PollOption'];
export type PollOutcome = components['schemas']['PollOutcome'];
export type PollPhase = components['schemas']['PollPhase'];
export type PollResults = components['schemas']['PollResults'];
export type PollStatus = components['schemas']['PollStatus'];
export type PollSummary = components['schemas']['PollSummary'];
export type PollTellers = components['schemas']['PollTellers'];
export type PollTextResponse = components['schemas']['PollTextResponse'];
export type PollTranslation = components['schemas']['PollTranslation'];
export type PollTranslationRequest = components['schemas']['PollTranslationRequest'];
export type PollUpdate = components['schemas']['PollUpdate'];
export type PostContent = components['schemas']['PostContent'];
export type PostCreate = components['schemas']['PostCreate'];
export type PostPage = components['schemas']['PostPage'];
export type PostResponse = components['schemas']['PostResponse'];
export type PostStatus = components['schemas']['PostStatus'];
export type PreferenceResponse = components['schemas']['PreferenceResponse'];
export type PreferenceUpdate = components['schemas']['PreferenceUpdate'];
export type Profile = components['schemas']['Profile'];
export type ProfilePhotoRequest = components['schemas']['ProfilePhotoRequest'];
export type ProfileUpdate = components['schemas']['ProfileUpdate'];
export type ProxyRequest = components['schemas']['ProxyRequest'];
export type ProxyStatus = components['schemas']['ProxyStatus'];
export type ProxySummary = components['schemas']['ProxySummary'];
export type QueueCounts = components['schemas']['QueueCounts'];
export type QuietHoursSetting = components['schemas']['QuietHoursSetting'];
export type QuietWindow = components['schemas']['QuietWindow'];
export type RankedAnswer = components['schemas']['RankedAnswer'];
export type RankedConfig = components['schemas']['RankedConfig'];
export type RankedTally = components['schemas']['RankedTally'];
export type ReactionCount = components['schemas']['ReactionCount'];
export type ReactionCountsEvent = components['schemas']['ReactionCountsEvent'];
export type ReactionKind = components['schemas']['ReactionKind'];
export type ReactionResponse = components['schemas']['ReactionResponse'];
export type ReadMarkerUpdate = components['schemas']['ReadMarkerUpdate'];
export type ReadyMessage = components['schemas']['ReadyMessage'];
export type RealtimeEvent = components['schemas']['RealtimeEvent'];
export type RealtimeEventType = components['schemas']['RealtimeEventType'];
export type Recipient = components['schemas']['Recipient'];
export type RecordedAttendee = components['schemas']['RecordedAttendee'];
export type Recurrence = components['schemas']['Recurrence'];
export type RecurrencePreview = components['schemas']['RecurrencePreview'];
export type RecurrencePreviewRequest = components['schemas']['RecurrencePreviewRequest'];
export type RefType = components['schemas']['RefType'];
export type ReminderReach = components['schemas']['ReminderReach'];
export type ReportCreate = components['schemas']['ReportCreate'];
export type ReportReason = components['schemas']['ReportReason'];
export type ReportResponse = components['schemas']['ReportResponse'];
export type ReportStatus = components['schemas']['ReportStatus'];
export type ReportedItem = components['schemas']['ReportedItem'];
export type ReportedText = components['schemas']['ReportedText'];
export type ReviewKind = components['schemas']['ReviewKind'];
export type ReviewQueue = components['schemas']['ReviewQueue'];
export type Role = components['schemas']['Role'];
export type RoleUpdate = components['schemas']['RoleUpdate'];
export type RosterEntryCreate = components['schemas']['RosterEntryCreate'];
export type RosterEntryResponse = components['schemas']['RosterEntryResponse'];
export type RosterEntryUpdate = components['schemas']['RosterEntryUpdate'];
export type RosterFilter = components['schemas']['RosterFilter'];
export type RosterInvitationRequest = components['schemas']['RosterInvitationRequest'];
export type RosterInvitationResult = components['schemas']['RosterInvitationResult'];
export type RosterLink = components['schemas']['RosterLink'];
export type RosterMatch = components['schemas']['RosterMatch'];
export type RosterSummary = components['schemas']['RosterSummary'];
export type Round = components['schemas']['Round'];
export type RsvpAnswer = components['schemas']['RsvpAnswer'];
export type RsvpCounts = components['schemas']['RsvpCounts'];
export type RsvpCountsEvent = components['schemas']['RsvpCountsEvent'];
export type RsvpRequest = components['schemas']['RsvpRequest'];
export type ScoringAnswer = components['schemas']['ScoringAnswer'];
export type ScoringConfig = components['schemas']['ScoringConfig'];
export type ScoringTally = components['schemas']['ScoringTally'];
export type SearchResult = components['schemas']['SearchResult'];
export type SearchResultType = components['schemas']['SearchResultType'];
export type SeenFiles = components['schemas']['SeenFiles'];
export type SeriesScope = components['schemas']['SeriesScope'];
export type SeriesSummary = components['schemas']['SeriesSummary'];
export type ServerInfo = components['schemas']['ServerInfo'];
export type SharedContentType = components['schemas']['SharedContentType'];
export type ShowOfHands = components['schemas']['ShowOfHands'];
export type SignInResponse = components['schemas']['SignInResponse'];
export type SingleChoiceAnswer = components['schemas']['SingleChoiceAnswer'];
export type SingleChoiceConfig = components['schemas']['SingleChoiceConfig'];
export type SlotAvailability = components['schemas']['SlotAvailability'];
export type StvStage = components['schemas']['StvStage'];
export type StvTally = components['schemas']['StvTally'];
export type StvTransfer = components['schemas']['StvTransfer'];
export type SubCommunityCreate = components['schemas']['SubCommunityCreate'];
export type SubjectType = components['schemas']['SubjectType'];
export type SubscriptionMessage = components['schemas']['SubscriptionMessage'];
export type SubscriptionState = components['schemas']['SubscriptionState'];
export type SubscriptionUpdate = components['schemas']['SubscriptionUpdate'];
export type Succession = components['schemas']['Succession'];
export type Target = components['schemas']['Target'];
export type TargetType = components['schemas']['TargetType'];
export type TaskRequest = components['schemas']['TaskRequest'];
export type TaskResponse = components['schemas']['TaskResponse'];
export type TextFormat = components['schemas']['TextFormat'];
export type ThreadCreate = components['schemas']['ThreadCreate'];
export type ThreadDetail = components['schemas']['ThreadDetail'];
export type ThreadSummary = components['schemas']['ThreadSummary'];
export type ThreadUpdate = components['schemas']['ThreadUpdate'];
export type ThresholdBase = components['schemas']['ThresholdBase'];
export type TieBreak = components['schemas']['TieBreak'];
export type UnreadCount = components['schemas']['UnreadCount'];
export type UnreadCountEvent = components['schemas']['UnreadCountEvent'];
export type UserSummary = components['schemas']['UserSummary'];
export type ValidationError = components['schemas']['ValidationError'];
export type VersionedRequest = components['schemas']['VersionedRequest'];
export type VoteOpening = components['schemas']['VoteOpening'];
export type VoteSummary = components['schemas']['VoteSummary'];
export type Voter = components['schemas']['Voter'];
export type VoterName = components['schemas']['VoterName'];
export type VoterStatus = components['schemas']['VoterStatus'];
export type Watch = components['schemas']['Watch'];
export type Wording = components['schemas']['Wording'];
export type $defs = Record<string, never>;
export interface operations {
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
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_server_info: {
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
                    "application/json": components["schemas"]["ServerInfo"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CodeRequestResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile: {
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
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfilePhotoRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_blocked_users: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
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
                    "application/json": components["schemas"]["Page_UserSummary_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    block_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unblock_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_communities: {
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
                    "application/json": components["schemas"]["Page_CommunityResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_community: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommunityCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommunityResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_community: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["CommunityResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_sub_community: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_community: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommunityUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommunityResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_sub_community: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubCommunityCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommunityResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replace_invite_code: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["CommunityResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_cover: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CoverRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_checklist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Checklist"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dismiss_checklist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    print_invitation_poster: {
        parameters: {
            query?: {
                languages?: components["schemas"]["Language"][] | null;
                timeZone?: string;
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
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
                    "application/json": components["schemas"]["Invite"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    accept_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["InviteAcceptance"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    archive_sub_community: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    restore_sub_community: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    join_sub_community: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_members: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                query?: string;
                /** @description List only organizers and moderators. */
                staffOnly?: boolean;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_Member_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_sub_community_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
                user_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
                user_id: string;
            };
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
            /** @description Default Response */
            default: {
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
            query?: never;
            header?: never;
            path: {
                community_id: string;
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoleUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_join_requests: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_JoinRequestResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approve_join_requests: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkApproval"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkApprovalResult"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approve_join_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
                user_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decline_join_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
                user_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_own_join_requests: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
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
                    "application/json": components["schemas"]["Page_JoinRequestResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    withdraw_join_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_roster_entries: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                query?: string;
                filter?: components["schemas"]["RosterFilter"];
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_RosterEntryResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_roster_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RosterEntryCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterEntryResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_roster_summary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["RosterSummary"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_own_roster_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["OwnRosterStatus"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_roster: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_roster_invitations: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RosterInvitationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterInvitationResult"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_roster_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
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
                    "application/json": components["schemas"]["RosterEntryResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_roster_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RosterEntryUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterEntryResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_roster_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    designate_household_voter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_roster_import: {
        parameters: {
            query?: {
                /** @description Each column's field, in the order of the preview's columns. Columns with the same field are joined. By default the headers decide. */
                columns?: components["schemas"]["ImportField"][];
                /** @description Whether the table has a header that is not recognized. */
                hasHeader?: boolean;
            };
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_roster: {
        parameters: {
            query?: {
                /** @description Each column's field, in the order of the preview's columns. Columns with the same field are joined. By default the headers decide. */
                columns?: components["schemas"]["ImportField"][];
                /** @description Whether the table has a header that is not recognized. */
                hasHeader?: boolean;
            };
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    link_roster_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RosterLink"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterEntryResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_roster_matches: {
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
                    "application/json": components["schemas"]["Page_RosterMatch_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_roster_match: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reject_roster_match: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                entry_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_announcements: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_AnnouncementSummary_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_announcement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnnouncementCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnnouncementDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_announcement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                announcement_id: string;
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
                    "application/json": components["schemas"]["AnnouncementDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_announcement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                announcement_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnnouncementUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnnouncementDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_announcement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                announcement_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_announcement_versions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                announcement_id: string;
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
                    "application/json": components["schemas"]["Page_AnnouncementVersionResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_deleted_announcements: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_AnnouncementDeletion_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_deleted_announcement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                announcement_id: string;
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
                    "application/json": components["schemas"]["AnnouncementDeletion"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_announcement_seen: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                announcement_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acknowledge_announcement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                announcement_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["VersionedRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acknowledgement"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_recipients: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                acknowledged?: boolean;
            };
            header?: never;
            path: {
                announcement_id: string;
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
                    "application/json": components["schemas"]["Page_Recipient_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_announcement_reminder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                announcement_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_reminder_reach: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                announcement_id: string;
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
                    "application/json": components["schemas"]["ReminderReach"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    print_announcement: {
        parameters: {
            query?: {
                timeZone?: string;
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                announcement_id: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    print_unacknowledged_list: {
        parameters: {
            query?: {
                timeZone?: string;
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                announcement_id: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_polls: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                phase?: components["schemas"]["PollPhase"] | null;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_PollSummary_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_poll: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PollCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PollDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_electorate_sizes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["ElectorateSizes"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_poll: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["PollDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_poll: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PollUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PollDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_vote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    publish_addendum: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddendumCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PollDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    close_poll: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["PollDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_poll: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["PollDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    publish_outcome: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OutcomeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PollDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_own_voters: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["OwnVoter"][];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_own_ballot: {
        parameters: {
            query?: {
                /** @description A voter whose proxy the user holds. Null is the user. */
                voterId?: string | null;
            };
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["OwnBallot"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cast_ballot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BallotRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BallotReceipt"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_results: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["PollResults"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_named_votes: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["NamedVotePage"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_poll_comments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description For kind=feature_feedback. */
                optionId?: string;
            };
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["CommentPage"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_ballots: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_ranked_ballots: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    render_poll_record: {
        parameters: {
            query?: {
                timeZone?: string;
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                poll_id: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_voters: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Matches names and households. */
                query?: string;
            };
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["Page_Voter_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    issue_paper_ballot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
                voter_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_paper_ballot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
                voter_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_paper_count: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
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
                    "application/json": components["schemas"]["PaperCountDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    enter_papers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PaperCountUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaperCountDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_papers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PaperCountConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    print_blank_ballot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_threads: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_ThreadSummary_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_thread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_own_mute: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Mute"] | null;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_thread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                thread_id: string;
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
                    "application/json": components["schemas"]["ThreadDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    edit_thread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                thread_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_thread_read: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                thread_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadMarkerUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_subscription: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                thread_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubscriptionUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_posts: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Skip the posts before this one. */
                fromPostId?: string | null;
                /** @description Start this many posts before fromPostId. */
                leadingCount?: number;
            };
            header?: never;
            path: {
                thread_id: string;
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
                    "application/json": components["schemas"]["PostPage"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                thread_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PostCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                post_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    edit_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                post_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PostContent"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_reactions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                post_id: string;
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
                    "application/json": components["schemas"]["Page_ReactionResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                post_id: string;
                kind: components["schemas"]["ReactionKind"];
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
                    "application/json": components["schemas"]["ReactionCount"][];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                post_id: string;
                kind: components["schemas"]["ReactionKind"];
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
                    "application/json": components["schemas"]["ReactionCount"][];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_events: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Defaults to the current time. */
                endsAfter?: string | null;
                startsBefore?: string | null;
                /** @description The viewer's offset. It positions all-day events. */
                utcOffsetMinutes?: number;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_EventSummary_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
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
                    "application/json": components["schemas"]["EventDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_event: {
        parameters: {
            query?: {
                scope?: components["schemas"]["SeriesScope"];
            };
            header?: never;
            path: {
                event_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_event: {
        parameters: {
            query?: {
                scope?: components["schemas"]["SeriesScope"];
            };
            header?: never;
            path: {
                event_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_event: {
        parameters: {
            query?: {
                scope?: components["schemas"]["SeriesScope"];
            };
            header?: never;
            path: {
                event_id: string;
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
                    "application/json": components["schemas"]["EventDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_recurrence: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecurrencePreviewRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecurrencePreview"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_rsvp: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RsvpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventSummary"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    join_waitlist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PartyRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventSummary"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_attendees: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                answer?: components["schemas"]["RsvpAnswer"];
            };
            header?: never;
            path: {
                event_id: string;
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
                    "application/json": components["schemas"]["Page_Attendee_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_attendees: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_unanswered_members: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                event_id: string;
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
                    "application/json": components["schemas"]["Page_Attendee_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_missing_rsvps: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_rsvp_reminder_reach: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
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
                    "application/json": components["schemas"]["ReminderReach"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_task_signup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
                task_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_task_signup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
                task_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_calendar: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_calendar_feed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["CalendarFeedResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_calendar_feed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["CalendarFeedResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_calendar_feed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    read_calendar_feed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MeetingRules"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_meeting: {
        parameters: {
            query?: never;
            header?: never;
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
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description Default Response */
            default: {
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
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_meeting_notice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoticeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    start_meeting: {
        parameters: {
            query?: never;
            header?: never;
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
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_meeting_chair: {
        parameters: {
            query?: never;
            header?: never;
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
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_current_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CurrentItemRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    end_meeting: {
        parameters: {
            query?: never;
            header?: never;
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
                    "application/json": components["schemas"]["MeetingDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_agenda_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AgendaItemCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AgendaItemDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_agenda_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                item_id: string;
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
                    "application/json": components["schemas"]["AgendaItemDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_agenda_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                item_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AgendaItemUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AgendaItemDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_agenda_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                item_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    move_agenda_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                item_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemPositionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_agenda_note: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                item_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_agenda_note: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_agenda_note: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                note_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_item_poll: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                item_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MeetingPollCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PollDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_amendment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AmendmentCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PollDetail"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_vote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoteOpening"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_show_of_hands: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShowOfHands"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_in_with_code: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnAttendance"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_participants: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Matches names and households. */
                query?: string;
            };
            header?: never;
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
                    "application/json": components["schemas"]["Page_ParticipantResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_participant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                voter_id: string;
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
                    "application/json": components["schemas"]["ParticipantResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_in_person: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                voter_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_out_person: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                voter_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    designate_meeting_voter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                voter_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    assign_proxy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                voter_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProxyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_proxy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                voter_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    accept_proxy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                voter_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_final_minutes: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_MeetingSummary_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_minutes: {
        parameters: {
            query?: never;
            header?: never;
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
                    "application/json": components["schemas"]["Minutes"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_recorded_attendees: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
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
                    "application/json": components["schemas"]["Page_RecordedAttendee_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    render_minutes: {
        parameters: {
            query?: {
                timeZone?: string;
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    finalize_minutes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_minutes_correction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddendumCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_file: {
        parameters: {
            query: {
                /** @description Chosen by the client. Repeating a request with the same id creates nothing. */
                id?: string;
                communityId: string;
                directoryPath?: string;
                /** @description Overrides directoryPath while this directory exists. */
                directoryId?: string | null;
                /** @description Keep the file out of the tree, for an announcement to attach. */
                isAttachment?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileMetadata"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_files_seen: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SeenFiles"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_file: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                file_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_file: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                file_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_file: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                file_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileMetadata"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_file_metadata: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                file_id: string;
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
                    "application/json": components["schemas"]["FileMetadata"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_files: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                directoryPath?: string;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_FileMetadata_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_file_store: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["FileStore"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_directory: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DirectoryRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_directory: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                directory_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    move_directory: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                directory_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DirectoryRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_image: {
        parameters: {
            query?: {
                /** @description Chosen by the client. Repeating a request with the same id creates nothing. */
                id?: string;
                /** @description Omitted for a profile photo. */
                communityId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImageResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_image: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                image_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_thumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                image_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_pins: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Pin"][];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pin_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
                pin_type: components["schemas"]["PinType"];
                item_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unpin_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
                pin_type: components["schemas"]["PinType"];
                item_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_comment_target: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                poll_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommentTargetCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommentTargetResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_reported_items: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_ReportedItem_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_appealed_actions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_ActionResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_moderation_actions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_ActionResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_queue_items: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["QueueCounts"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_member_mutes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
                user_id: string;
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
                    "application/json": components["schemas"]["MemberMutes"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_own_moderation_actions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description The id of a target, or of an action to list with its replacement. */
                refId?: string | null;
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
                    "application/json": components["schemas"]["Page_ActionResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_moderation_action: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ActionCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reverse_moderation_action: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                action_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_appeal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                action_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppealCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AppealResponse"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decide_appeal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                action_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppealDecision"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_unsubscribe_page: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                token: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unsubscribe_from_email_alerts: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                token: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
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
                    "application/json": components["schemas"]["Page_NotificationResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_unread_notifications: {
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
                    "application/json": components["schemas"]["UnreadCount"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_all_notifications_read: {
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_notification_read: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notification_id: string;
            };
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
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notification_preferences: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_PreferenceResponse_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_notification_preference: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
                category: components["schemas"]["NotificationCategory"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PreferenceUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_quiet_hours: {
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
                    "application/json": components["schemas"]["QuietHoursSetting"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_quiet_hours: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuietHoursSetting"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_email_alerts: {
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
                    "application/json": components["schemas"]["EmailAlertsSetting"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_email_alerts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailAlertsSetting"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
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
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceTokenUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_dashboard: {
        parameters: {
            query?: {
                /** @description Only this community's subtree. */
                communityId?: string | null;
                /** @description The viewer's offset. It positions all-day events. */
                utcOffsetMinutes?: number;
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
                    "application/json": components["schemas"]["Dashboard"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_community_overviews: {
        parameters: {
            query?: {
                /** @description The viewer's offset. It positions all-day events. */
                utcOffsetMinutes?: number;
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
                    "application/json": components["schemas"]["CommunityOverview"][];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_community: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                query: string;
            };
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["Page_SearchResult_"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_member_languages: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                    "application/json": components["schemas"]["LanguageUsage"][];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_deletion: {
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
                    "application/json": components["schemas"]["DeletionPreview"];
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_deletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DeletionRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_personal_data: {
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_community_records: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                community_id: string;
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
                content?: never;
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_invite_link: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                code: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_sign_in_link: {
        parameters: {
            query?: {
                email?: string;
                code?: string;
                language?: components["schemas"]["Language"] | null;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_server_link: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"] | null;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_check_in_link: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                meeting_id: string;
                code: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_content_link: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                content_type: components["schemas"]["SharedContentType"];
                content_id: string;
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_about_page: {
        parameters: {
            query?: {
                language?: components["schemas"]["Language"] | null;
            };
            header?: never;
            path: {
                page: components["schemas"]["AboutPage"];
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
                    "text/html": string;
                };
            };
            /** @description Default Response */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exchange_socket_messagessocket_post: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AuthenticationMessage"] | components["schemas"]["SubscriptionMessage"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReadyMessage"] | components["schemas"]["RealtimeEvent"] | components["schemas"]["AcknowledgementCountsEvent"] | components["schemas"]["AgendaEvent"] | components["schemas"]["AttendanceCountsEvent"] | components["schemas"]["MemberCountsEvent"] | components["schemas"]["NewAnnouncementEvent"] | components["schemas"]["PollChangeEvent"] | components["schemas"]["PollCountsEvent"] | components["schemas"]["ReactionCountsEvent"] | components["schemas"]["RsvpCountsEvent"] | components["schemas"]["UnreadCountEvent"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
        };
    };
}
