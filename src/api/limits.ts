// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const LIMITS = {
  "AddendumCreate": {
    "text": {
      "maxLength": 2000,
      "minLength": 1
    }
  },
  "AgendaItemCreate": {
    "title": {
      "maxLength": 120,
      "minLength": 1
    },
    "body": {
      "maxLength": 5000
    },
    "attachmentIds": {
      "maxItems": 10
    }
  },
  "AgendaItemUpdate": {
    "title": {
      "maxLength": 120,
      "minLength": 1
    },
    "body": {
      "maxLength": 5000
    },
    "attachmentIds": {
      "maxItems": 10
    },
    "removedAttachmentIds": {
      "maxItems": 10
    }
  },
  "AmendmentCreate": {
    "question": {
      "maxLength": 200,
      "minLength": 1
    },
    "description": {
      "maxLength": 5000
    }
  },
  "AnnouncementCreate": {
    "imageIds": {
      "maxItems": 4
    },
    "imageDescriptions": {
      "maxItems": 4
    },
    "title": {
      "maxLength": 120,
      "minLength": 1
    },
    "body": {
      "maxLength": 10000,
      "minLength": 1
    },
    "attachmentIds": {
      "maxItems": 10
    }
  },
  "AnnouncementTranslationRequest": {
    "title": {
      "maxLength": 120,
      "minLength": 1
    },
    "body": {
      "maxLength": 10000,
      "minLength": 1
    }
  },
  "AnnouncementUpdate": {
    "imageIds": {
      "maxItems": 4
    },
    "imageDescriptions": {
      "maxItems": 4
    },
    "title": {
      "maxLength": 120,
      "minLength": 1
    },
    "body": {
      "maxLength": 10000,
      "minLength": 1
    },
    "attachmentIds": {
      "maxItems": 10
    },
    "removedAttachmentIds": {
      "maxItems": 10
    }
  },
  "AppealCreate": {
    "text": {
      "maxLength": 1000,
      "minLength": 20
    }
  },
  "ApprovalAnswer": {
    "optionIds": {
      "maxItems": 30
    }
  },
  "ApprovalConfig": {
    "seatCount": {
      "maximum": 30,
      "minimum": 1
    }
  },
  "AuthenticationMessage": {
    "watches": {
      "maxItems": 20
    },
    "token": {
      "maxLength": 1000
    }
  },
  "BudgetConfig": {
    "total": {
      "maximum": 1000000,
      "minimum": 1
    }
  },
  "BulkApproval": {
    "userIds": {
      "maxItems": 1000
    }
  },
  "CheckInRequest": {
    "code": {
      "maxLength": 40,
      "minLength": 1
    }
  },
  "CodeVerification": {
    "code": {
      "maxLength": 40
    }
  },
  "CommentTargetCreate": {
    "text": {
      "maxLength": 2000,
      "minLength": 1
    }
  },
  "CommunityCreate": {
    "name": {
      "maxLength": 60,
      "minLength": 3
    },
    "description": {
      "maxLength": 1000
    },
    "joinQuestion": {
      "maxLength": 200
    }
  },
  "CommunityUpdate": {
    "name": {
      "maxLength": 60,
      "minLength": 3
    },
    "description": {
      "maxLength": 1000
    },
    "joinQuestion": {
      "maxLength": 200
    }
  },
  "Dashboard": {
    "polls": {
      "maxItems": 20
    },
    "events": {
      "maxItems": 20
    },
    "files": {
      "maxItems": 10
    },
    "threads": {
      "maxItems": 10
    }
  },
  "DirectoryRequest": {
    "path": {
      "maxLength": 1000
    }
  },
  "EstimateAnswer": {
    "value": {
      "maximum": 1000000000000,
      "minimum": -1000000000000
    }
  },
  "EstimateConfig": {
    "unit": {
      "maxLength": 20
    },
    "min": {
      "maximum": 1000000000000,
      "minimum": -1000000000000
    },
    "max": {
      "maximum": 1000000000000,
      "minimum": -1000000000000
    }
  },
  "EventContent": {
    "title": {
      "maxLength": 120,
      "minLength": 1
    },
    "location": {
      "maxLength": 200
    },
    "description": {
      "maxLength": 5000
    },
    "capacity": {
      "maximum": 100000,
      "minimum": 1
    },
    "maxGuestsPerMember": {
      "maximum": 20,
      "minimum": 0
    },
    "tasks": {
      "maxItems": 20
    },
    "attachmentIds": {
      "maxItems": 10
    }
  },
  "EventCreate": {
    "title": {
      "maxLength": 120,
      "minLength": 1
    },
    "location": {
      "maxLength": 200
    },
    "description": {
      "maxLength": 5000
    },
    "capacity": {
      "maximum": 100000,
      "minimum": 1
    },
    "maxGuestsPerMember": {
      "maximum": 20,
      "minimum": 0
    },
    "tasks": {
      "maxItems": 20
    },
    "attachmentIds": {
      "maxItems": 10
    }
  },
  "EventTranslationRequest": {
    "title": {
      "maxLength": 120,
      "minLength": 1
    },
    "location": {
      "maxLength": 200
    },
    "description": {
      "maxLength": 5000
    }
  },
  "EventUpdate": {
    "title": {
      "maxLength": 120,
      "minLength": 1
    },
    "location": {
      "maxLength": 200
    },
    "description": {
      "maxLength": 5000
    },
    "capacity": {
      "maximum": 100000,
      "minimum": 1
    },
    "maxGuestsPerMember": {
      "maximum": 20,
      "minimum": 0
    },
    "tasks": {
      "maxItems": 20
    },
    "attachmentIds": {
      "maxItems": 10
    },
    "removedAttachmentIds": {
      "maxItems": 10
    }
  },
  "Feedback": {
    "comment": {
      "maxLength": 500
    }
  },
  "FileUpdate": {
    "name": {
      "maxLength": 255,
      "minLength": 1
    },
    "directoryPath": {
      "maxLength": 1000
    }
  },
  "ImageDescription": {
    "text": {
      "maxLength": 500
    }
  },
  "InviteAcceptance": {
    "answer": {
      "maxLength": 500
    }
  },
  "ItemPositionRequest": {
    "index": {
      "maximum": 49,
      "minimum": 0
    }
  },
  "LikertAnswer": {
    "value": {
      "maximum": 5,
      "minimum": 1
    }
  },
  "MeetingPollCreate": {
    "question": {
      "maxLength": 200,
      "minLength": 1
    },
    "options": {
      "maxItems": 30
    },
    "quorumPercent": {
      "maximum": 100,
      "minimum": 1
    },
    "quorumCount": {
      "maximum": 1000000,
      "minimum": 1
    },
    "description": {
      "maxLength": 5000
    }
  },
  "MeetingRules": {
    "quorumCount": {
      "maximum": 1000000,
      "minimum": 1
    },
    "maxProxiesPerHolder": {
      "maximum": 100,
      "minimum": 0
    }
  },
  "MentionedMember": {
    "name": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "MultipleChoiceAnswer": {
    "optionIds": {
      "maxItems": 30
    }
  },
  "MultipleChoiceConfig": {
    "seatCount": {
      "maximum": 30,
      "minimum": 1
    },
    "max": {
      "maximum": 30,
      "minimum": 1
    }
  },
  "NoteCreate": {
    "text": {
      "maxLength": 5000,
      "minLength": 1
    }
  },
  "NoteUpdate": {
    "text": {
      "maxLength": 5000,
      "minLength": 1
    }
  },
  "OpenTextAnswer": {
    "text": {
      "maxLength": 2000,
      "minLength": 1
    }
  },
  "OptionContent": {
    "label": {
      "maxLength": 120
    },
    "description": {
      "maxLength": 1000
    },
    "translationKey": {
      "maxLength": 120
    }
  },
  "OptionTranslationRequest": {
    "label": {
      "maxLength": 120
    },
    "description": {
      "maxLength": 1000
    }
  },
  "OutcomeRequest": {
    "text": {
      "maxLength": 2000,
      "minLength": 1
    }
  },
  "PaperTotals": {
    "paperCount": {
      "maximum": 20000,
      "minimum": 0
    }
  },
  "Papers": {
    "answers": {
      "maxItems": 20000
    },
    "spoiledCount": {
      "maximum": 20000,
      "minimum": 0
    }
  },
  "PartyRequest": {
    "guestCount": {
      "maximum": 20,
      "minimum": 0
    },
    "utcOffsetMinutes": {
      "maximum": 840,
      "minimum": -840
    }
  },
  "PollCreate": {
    "question": {
      "maxLength": 200,
      "minLength": 1
    },
    "options": {
      "maxItems": 30
    },
    "quorumPercent": {
      "maximum": 100,
      "minimum": 1
    },
    "quorumCount": {
      "maximum": 1000000,
      "minimum": 1
    },
    "description": {
      "maxLength": 5000
    }
  },
  "PollTranslationRequest": {
    "question": {
      "maxLength": 200,
      "minLength": 1
    },
    "description": {
      "maxLength": 5000
    },
    "options": {
      "maxItems": 30
    }
  },
  "PollUpdate": {
    "question": {
      "maxLength": 200,
      "minLength": 1
    },
    "options": {
      "maxItems": 30
    },
    "quorumPercent": {
      "maximum": 100,
      "minimum": 1
    },
    "quorumCount": {
      "maximum": 1000000,
      "minimum": 1
    },
    "description": {
      "maxLength": 5000
    }
  },
  "PostContent": {
    "imageIds": {
      "maxItems": 4
    },
    "imageDescriptions": {
      "maxItems": 4
    },
    "body": {
      "maxLength": 5000
    },
    "mentions": {
      "maxItems": 20
    }
  },
  "PostCreate": {
    "imageIds": {
      "maxItems": 4
    },
    "imageDescriptions": {
      "maxItems": 4
    },
    "body": {
      "maxLength": 5000
    },
    "mentions": {
      "maxItems": 20
    }
  },
  "ProfileUpdate": {
    "displayName": {
      "maxLength": 40,
      "minLength": 2
    }
  },
  "RankedAnswer": {
    "optionIds": {
      "maxItems": 30
    }
  },
  "RankedConfig": {
    "seatCount": {
      "maximum": 30,
      "minimum": 1
    }
  },
  "ReadMarkerUpdate": {
    "postIds": {
      "maxItems": 1000
    },
    "lastPostNumber": {
      "minimum": 0
    }
  },
  "Recurrence": {
    "interval": {
      "maximum": 52,
      "minimum": 1
    },
    "excludedDates": {
      "maxItems": 120
    }
  },
  "ReportCreate": {
    "note": {
      "maxLength": 500
    }
  },
  "RosterEntryCreate": {
    "displayName": {
      "maxLength": 100,
      "minLength": 1
    },
    "household": {
      "maxLength": 100
    }
  },
  "RosterEntryUpdate": {
    "displayName": {
      "maxLength": 100,
      "minLength": 1
    },
    "household": {
      "maxLength": 100
    }
  },
  "RosterInvitationRequest": {
    "entryIds": {
      "maxItems": 500
    }
  },
  "RsvpRequest": {
    "guestCount": {
      "maximum": 20,
      "minimum": 0
    },
    "utcOffsetMinutes": {
      "maximum": 840,
      "minimum": -840
    }
  },
  "SeenFiles": {
    "fileIds": {
      "maxItems": 100
    }
  },
  "SubCommunityCreate": {
    "name": {
      "maxLength": 60,
      "minLength": 3
    },
    "description": {
      "maxLength": 1000
    }
  },
  "SubscriptionMessage": {
    "watches": {
      "maxItems": 20
    }
  },
  "TaskRequest": {
    "title": {
      "maxLength": 80,
      "minLength": 1
    },
    "slotCount": {
      "maximum": 50,
      "minimum": 1
    }
  },
  "ThreadCreate": {
    "imageIds": {
      "maxItems": 4
    },
    "imageDescriptions": {
      "maxItems": 4
    },
    "body": {
      "maxLength": 5000,
      "minLength": 1
    },
    "mentions": {
      "maxItems": 20
    },
    "title": {
      "maxLength": 120,
      "minLength": 1
    }
  },
  "ThreadUpdate": {
    "title": {
      "maxLength": 120,
      "minLength": 1
    }
  },
  "UnreadCount": {
    "count": {
      "maximum": 100
    }
  }
} as const;
