package contract_test

import "matspot/server/api"

var accountRows = rows{
	"getAccount":        {allowed: signedIn},
	"updateAccount":     {allowed: signedIn, buildRequest: withBody(nil, api.UpdateAccountRequest{DisplayName: new("Ana")})},
	"uploadUserPhoto":   {allowed: signedIn},
	"deleteUserPhoto":   {allowed: signedIn},
	"exportAccountData": {allowed: signedIn},
	"deleteAccount": {
		allowed:     []actor{visitor, pendingMember, removedAdmin, student, otherTrainer, instructor},
		conflicting: []actor{otherGymAdmin, admin},
	},
}
