// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const COLLECTION_NAMES = [
  "territories",
  "territoryGeometries",
  "territoryEvents",
  "shiftRepeatRules",
  "shiftSlots",
  "shiftSignups",
  "meetings",
  "parts",
  "serviceReports",
  "monthLocks",
  "lockedTotals",
  "attendanceCounts",
  "pioneerEnrolments",
  "reportReminders",
  "people",
  "profiles",
  "groups",
  "notifications",
  "reminders",
  "notificationSettings",
  "notices",
  "noticeReads",
  "duties",
  "congregations",
  "declines",
  "absences"
] as const;

export const ENUM_VALUES = {
  "AuditAction": [
    "role_changed",
    "rights_changed",
    "code_issued",
    "person_deactivated",
    "person_reactivated",
    "person_erased",
    "people_imported",
    "reports_imported",
    "month_locked",
    "month_unlocked",
    "totp_enrolled",
    "mfa_reset",
    "recovery_codes_replaced",
    "passkey_added",
    "passkey_removed",
    "data_exported"
  ],
  "DateOrder": [
    "day_first",
    "month_first"
  ],
  "DutyType": [
    "attendant",
    "sound",
    "microphone",
    "platform",
    "video",
    "cleaning"
  ],
  "Eligibility": [
    "midweek_chairman",
    "counselor",
    "prayer",
    "treasures_talk",
    "spiritual_gems",
    "bible_reading",
    "starting_conversation",
    "following_up",
    "making_disciples",
    "explaining_beliefs",
    "student_talk",
    "assistant",
    "ministry_discussion",
    "living_part",
    "local_needs",
    "bible_study_conductor",
    "bible_study_reader",
    "weekend_chairman",
    "public_talk",
    "outgoing_talk",
    "watchtower_conductor",
    "watchtower_reader",
    "attendant",
    "sound",
    "microphone",
    "platform",
    "video",
    "cleaning",
    "field_service_conductor"
  ],
  "Gender": [
    "male",
    "female"
  ],
  "ImportField": [
    "first_name",
    "last_name",
    "full_name",
    "gender",
    "phone",
    "email",
    "household",
    "group",
    "group_overseer",
    "group_office",
    "privilege",
    "is_elder",
    "is_servant",
    "pioneer",
    "is_auxiliary",
    "has_left",
    "month",
    "participated",
    "studies",
    "hours",
    "credit_hours",
    "comment"
  ],
  "MeetingKind": [
    "midweek",
    "weekend"
  ],
  "MeetingStatus": [
    "draft",
    "published"
  ],
  "MeetingType": [
    "regular",
    "circuit_visit",
    "assembly",
    "convention",
    "cancelled"
  ],
  "NotificationCategory": [
    "parts",
    "duties",
    "shifts",
    "notices",
    "reports",
    "territories",
    "alerts"
  ],
  "NotificationType": [
    "assignment_added",
    "assignment_changed",
    "assignment_removed",
    "assignment_declined",
    "assignments_published",
    "meeting_changed",
    "meeting_cancelled",
    "shift_changed",
    "shift_cancelled",
    "report_reminder",
    "notice_posted",
    "territory_assigned",
    "person_deactivated",
    "mfa_locked"
  ],
  "PartType": [
    "song",
    "song_and_prayer",
    "opening_comments",
    "counselor",
    "treasures_talk",
    "spiritual_gems",
    "bible_reading",
    "starting_conversation",
    "following_up",
    "making_disciples",
    "explaining_beliefs",
    "explaining_beliefs_talk",
    "student_talk",
    "ministry_discussion",
    "living_part",
    "local_needs",
    "bible_study",
    "concluding_comments",
    "circuit_talk",
    "weekend_opening",
    "public_talk",
    "watchtower_study",
    "outgoing_talk"
  ],
  "Privilege": [
    "elder",
    "ministerial_servant",
    "unbaptized_publisher"
  ],
  "Rejection": [
    "territory_number_missing",
    "territory_number_too_long",
    "territory_number_taken",
    "territory_not_polygon",
    "territory_several_rings",
    "territory_invalid_coordinates",
    "territory_open",
    "territory_self_intersecting",
    "territory_too_many_vertices",
    "territory_overlap"
  ],
  "ReportCategory": [
    "publisher",
    "auxiliary",
    "regular",
    "special"
  ],
  "Right": [
    "schedules",
    "duties",
    "shifts",
    "territories",
    "reports",
    "people",
    "notices"
  ],
  "Role": [
    "admin",
    "elder",
    "publisher"
  ],
  "RowStatus": [
    "new",
    "matched",
    "skipped"
  ],
  "ShiftKind": [
    "public_witnessing",
    "field_service_meeting"
  ],
  "SkipReason": [
    "missing_name",
    "missing_month",
    "invalid_value",
    "extra_cells",
    "has_left",
    "duplicate_row",
    "ambiguous_name",
    "different_details",
    "deactivated",
    "unknown_person",
    "not_a_publisher",
    "month_locked",
    "month_out_of_range",
    "empty_report",
    "contradictory_report"
  ],
  "TargetType": [
    "part",
    "duty",
    "shift"
  ],
  "TerritoryAction": [
    "assigned",
    "worked",
    "returned"
  ]
} as const;

export const FIELD_RULES = {
  "AbsenceInput": {
    "note": {
      "minLength": 0,
      "maxLength": 200
    }
  },
  "AddedPart": {
    "title": {
      "minLength": 0,
      "maxLength": 200
    },
    "minutes": {
      "minimum": 0,
      "maximum": 120
    },
    "songNumber": {
      "minimum": 1,
      "maximum": 999
    },
    "outlineNumber": {
      "minimum": 1,
      "maximum": 999
    },
    "speakerExternal": {
      "minLength": 0,
      "maxLength": 100
    },
    "externalCongregation": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "AttendanceInput": {
    "inPerson": {
      "minimum": 0,
      "maximum": 9999
    },
    "online": {
      "minimum": 0,
      "maximum": 9999
    }
  },
  "ColumnOverride": {
    "index": {
      "minimum": 0,
      "maximum": 1000
    }
  },
  "CongregationInput": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "timeZone": {
      "minLength": 1,
      "maxLength": 100
    },
    "midweekDay": {
      "minimum": 1,
      "maximum": 7
    },
    "weekendDay": {
      "minimum": 1,
      "maximum": 7
    }
  },
  "CreatorInput": {
    "firstName": {
      "minLength": 1,
      "maxLength": 100
    },
    "lastName": {
      "minLength": 1,
      "maxLength": 100
    },
    "email": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "DeclineInput": {
    "reason": {
      "minLength": 0,
      "maxLength": 1000
    }
  },
  "DeviceTokenInput": {},
  "DutyAssignment": {},
  "DutyAssignments": {},
  "DutyTiming": {},
  "EditedPart": {},
  "EligibilityChange": {},
  "EligibilityChanges": {},
  "EnrolmentInput": {
    "monthlyGoal": {
      "minimum": 1,
      "maximum": 300
    }
  },
  "ExportInput": {},
  "GroupInput": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "GroupMove": {},
  "ImportOptions": {
    "sheetName": {
      "minLength": 0,
      "maxLength": 200
    }
  },
  "ImportRequest": {},
  "MeetingEdit": {},
  "MeetingFieldChanges": {
    "noMeetingReason": {
      "minLength": 0,
      "maxLength": 200
    },
    "bibleReading": {
      "minLength": 0,
      "maxLength": 100
    },
    "classroomCount": {
      "minimum": 0,
      "maximum": 2
    }
  },
  "MeetingIds": {},
  "MfaInput": {
    "recoveryCode": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "MonthTotals": {
    "activePublishers": {
      "minimum": 0,
      "maximum": 10000000
    },
    "averageWeekendAttendance": {
      "minimum": 0,
      "maximum": 10000000
    },
    "publisherReports": {
      "minimum": 0,
      "maximum": 10000000
    },
    "publisherStudies": {
      "minimum": 0,
      "maximum": 10000000
    },
    "auxiliaryReports": {
      "minimum": 0,
      "maximum": 10000000
    },
    "auxiliaryHours": {
      "minimum": 0,
      "maximum": 10000000
    },
    "auxiliaryStudies": {
      "minimum": 0,
      "maximum": 10000000
    },
    "regularReports": {
      "minimum": 0,
      "maximum": 10000000
    },
    "regularHours": {
      "minimum": 0,
      "maximum": 10000000
    },
    "regularStudies": {
      "minimum": 0,
      "maximum": 10000000
    }
  },
  "MovedPart": {},
  "NewAbsence": {
    "note": {
      "minLength": 0,
      "maxLength": 200
    }
  },
  "NewCongregation": {},
  "NewDuties": {},
  "NewDuty": {},
  "NewGroup": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "NewMeeting": {
    "noMeetingReason": {
      "minLength": 0,
      "maxLength": 200
    },
    "bibleReading": {
      "minLength": 0,
      "maxLength": 100
    },
    "classroomCount": {
      "minimum": 0,
      "maximum": 2
    }
  },
  "NewMeetings": {},
  "NewNotice": {
    "title": {
      "minLength": 1,
      "maxLength": 200
    },
    "body": {
      "minLength": 0,
      "maxLength": 5000
    }
  },
  "NewPart": {
    "title": {
      "minLength": 0,
      "maxLength": 200
    },
    "minutes": {
      "minimum": 0,
      "maximum": 120
    },
    "songNumber": {
      "minimum": 1,
      "maximum": 999
    },
    "outlineNumber": {
      "minimum": 1,
      "maximum": 999
    },
    "speakerExternal": {
      "minLength": 0,
      "maxLength": 100
    },
    "externalCongregation": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "NewPasskey": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "clientDataJson": {
      "maxLength": 20000
    },
    "attestationObject": {
      "maxLength": 20000
    }
  },
  "NewPerson": {
    "firstName": {
      "minLength": 1,
      "maxLength": 100
    },
    "lastName": {
      "minLength": 1,
      "maxLength": 100
    },
    "phone": {
      "minLength": 0,
      "maxLength": 40
    },
    "email": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "NewShiftSignup": {},
  "NewShiftSlot": {
    "location": {
      "minLength": 1,
      "maxLength": 100
    },
    "capacity": {
      "minimum": 1,
      "maximum": 1000
    }
  },
  "NewTerritory": {
    "number": {
      "minLength": 1,
      "maxLength": 12
    },
    "name": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "NoticeInput": {
    "title": {
      "minLength": 1,
      "maxLength": 200
    },
    "body": {
      "minLength": 0,
      "maxLength": 5000
    }
  },
  "NotificationIds": {},
  "NotificationSettingsInput": {
    "reminderHours": {
      "minimum": 1,
      "maximum": 168
    }
  },
  "PartEdit": {},
  "PartFieldChanges": {
    "title": {
      "minLength": 0,
      "maxLength": 200
    },
    "minutes": {
      "minimum": 0,
      "maximum": 120
    },
    "songNumber": {
      "minimum": 1,
      "maximum": 999
    },
    "outlineNumber": {
      "minimum": 1,
      "maximum": 999
    },
    "speakerExternal": {
      "minLength": 0,
      "maxLength": 100
    },
    "externalCongregation": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "PartInput": {
    "title": {
      "minLength": 0,
      "maxLength": 200
    },
    "minutes": {
      "minimum": 0,
      "maximum": 120
    },
    "songNumber": {
      "minimum": 1,
      "maximum": 999
    },
    "outlineNumber": {
      "minimum": 1,
      "maximum": 999
    },
    "speakerExternal": {
      "minLength": 0,
      "maxLength": 100
    },
    "externalCongregation": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "PasskeyAssertion": {
    "credentialId": {
      "maxLength": 20000
    },
    "clientDataJson": {
      "maxLength": 20000
    },
    "authenticatorData": {
      "maxLength": 20000
    },
    "signature": {
      "maxLength": 20000
    }
  },
  "PersonInput": {
    "firstName": {
      "minLength": 1,
      "maxLength": 100
    },
    "lastName": {
      "minLength": 1,
      "maxLength": 100
    },
    "phone": {
      "minLength": 0,
      "maxLength": 40
    },
    "email": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "PersonalCodeRequest": {},
  "PositionAssignment": {
    "room": {
      "minimum": 0,
      "maximum": 2
    }
  },
  "PositionAssignments": {},
  "PositionInput": {
    "room": {
      "minimum": 0,
      "maximum": 2
    }
  },
  "ReportInput": {
    "studies": {
      "minimum": 0,
      "maximum": 99
    },
    "hours": {
      "minimum": 0,
      "maximum": 300
    },
    "creditHours": {
      "minimum": 0,
      "maximum": 300
    },
    "comment": {
      "minLength": 0,
      "maxLength": 1000
    }
  },
  "RightsInput": {},
  "RoleInput": {},
  "ShiftSlotInput": {
    "location": {
      "minLength": 1,
      "maxLength": 100
    },
    "capacity": {
      "minimum": 1,
      "maximum": 1000
    }
  },
  "SignInInput": {
    "congregationCode": {
      "minLength": 1,
      "maxLength": 40
    },
    "personalCode": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "TerritoryAssignment": {},
  "TerritoryDueDate": {},
  "TerritoryInput": {
    "number": {
      "minLength": 1,
      "maxLength": 12
    },
    "name": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "TerritoryReturn": {},
  "TerritoryWork": {},
  "TotpConfirmation": {},
  "UploadedFile": {
    "name": {
      "minLength": 0,
      "maxLength": 200
    },
    "base64": {
      "maxLength": 6700000
    }
  }
} as const;
