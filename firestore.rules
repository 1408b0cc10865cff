rules_version = '2';

// Anything without an `allow` is denied. Cloud Functions use the Admin SDK, which bypasses these
// rules, so a collection with no write rule is written by the server alone.
//
// A write looks up at most the membership, its account and that account's summary request.
// docs/deployment.md compares the largest batches with Firestore's limits.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // String methods fail on other types, and a failed expression denies the request.
    // A category id is a map key in summaries, and Firestore reserves keys that match `__.*__`.
    function isId(value) {
      return value.matches('_?[A-Za-z0-9-][A-Za-z0-9_-]{0,127}');
    }

    function isOptionalId(value) {
      return value == null || value.matches('_?[A-Za-z0-9-][A-Za-z0-9_-]{0,127}');
    }

    // Rules have no loops. The round trip through split() rejects elements that are not strings.
    function isListOf(values, pattern, maxSize) {
      return values == [] || (
        values.size() <= maxSize
        && values.join('/').split('/') == values
        && (values.join('/') + '/').matches('(' + pattern + '/)+')
      );
    }

    // Five years back and two ahead, with a margin for time zones and for time spent in the outbox.
    function isDateInRange(date) {
      let day = int(date[8:10]);
      let midnight = timestamp.date(int(date[0:4]), int(date[5:7]), day);
      return date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && midnight.day() == day
        && midnight > request.time - duration.value(1835, 'd')
        && midnight < request.time + duration.value(733, 'd');
    }

    // An unchanged date is not checked again, so a record stays editable as it ages.
    function hasValidDate(data) {
      return (resource != null && data.date == resource.data.date) || isDateInRange(data.date);
    }

    function hasTwoFractionDigits(currency) {
      return currency.matches(
        'AED|AFN|ALL|AMD|ANG|AOA|ARS|AUD|AWG|AZN|BAM|BBD|BDT|BGN|BMD|BND|BOB|BRL|BSD|BTN|'
        + 'BWP|BYN|BZD|CAD|CDF|CHF|CNY|COP|CRC|CUC|CUP|CVE|CZK|DKK|DOP|DZD|EGP|ERN|ETB|EUR|'
        + 'FJD|FKP|GBP|GEL|GHS|GIP|GMD|GTQ|GYD|HKD|HNL|HTG|HUF|IDR|ILS|INR|IRR|JMD|KES|KGS|'
        + 'KHR|KPW|KYD|KZT|LAK|LBP|LKR|LRD|LSL|MAD|MDL|MGA|MKD|MMK|MNT|MOP|MRU|MUR|MVR|MWK|'
        + 'MXN|MYR|MZN|NAD|NGN|NIO|NOK|NPR|NZD|PAB|PEN|PGK|PHP|PKR|PLN|QAR|RON|RSD|RUB|SAR|'
        + 'SBD|SCR|SDG|SEK|SGD|SHP|SLE|SOS|SRD|SSP|STN|SVC|SYP|SZL|THB|TJS|TMT|TOP|TRY|TTD|'
        + 'TWD|TZS|UAH|USD|UYU|UZS|VED|VES|WST|XCD|XCG|YER|ZAR|ZMW|ZWG'
      );
    }

    // The exclusive bound of 1,000,000,000 major units, in the ISO 4217 minor unit of `currency`.
    // It is 0 for an unsupported code, which other members' devices could not format.
    function getAmountLimit(currency) {
      return currency.matches('BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF')
        ? 1000000000
        : currency.matches('BHD|IQD|JOD|KWD|LYD|OMR|TND')
          ? 1000000000000
          : hasTwoFractionDigits(currency) ? 100000000000 : 0;
    }

    // A device clock that runs fast must not win every later conflict.
    function isEditTime(value) {
      return value is int && value > 0 && value <= request.time.toMillis() + 300000;
    }

    // Last write wins by `updatedAt`. An equal value is accepted, so a resend is harmless.
    // A tombstone accepts only its own resend, so two offline moves of one row cannot both commit.
    function isNextVersion(data, stored) {
      return stored.ownerUserId == data.ownerUserId
        && stored.createdBy == data.createdBy
        && stored.updatedAt <= data.updatedAt
        && (!stored.deleted || data.diff(stored).affectedKeys().hasOnly(['syncedAt']));
    }

    function isOwnDocument(data) {
      return data.ownerUserId == request.auth.uid
        && data.syncedAt == request.time
        && data.deleted is bool
        && data.createdAt is int && data.createdAt > 0
        && isEditTime(data.updatedAt)
        && (resource == null
          ? data.createdBy == data.ownerUserId
          : isNextVersion(data, resource.data));
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /workspaces/{workspaceId} {
      function getPath(collectionName, id) {
        return /databases/$(database)/documents/workspaces/$(workspaceId)/$(collectionName)/$(id);
      }

      function getMembership() {
        return get(getPath('memberships', request.auth.uid)).data;
      }

      function getAccount(accountId) {
        return get(getPath('accounts', accountId)).data;
      }

      function isMember() {
        return request.auth != null && getMembership().status == 'active';
      }

      // A private account stays readable to its owner after they leave, so they can export it.
      function isOwnPrivateAccount(account) {
        return account.visibility == 'private_amounts' && isUser(account.ownerUserId);
      }

      function canReadRecords(account) {
        return isOwnPrivateAccount(account) || (account.visibility == 'household' && isMember());
      }

      allow get: if isMember();

      match /{collectionName}/{id} {
        allow read: if collectionName in [
          'accountSummaries', 'budgets', 'categories', 'exchangeRates', 'goalContributions',
          'goals', 'memberships', 'shoppingItems', 'shoppingLists', 'subscriptions', 'tags'
        ] && isMember();

        allow read: if collectionName in ['aiDrafts', 'aiInsights', 'importJobs']
          && isMember()
          && (resource == null || isUser(resource.data.userId));
      }

      match /invites/{inviteId} {
        allow read: if isMember() && getMembership().role == 'owner';
      }

      match /clockSyncs/{userId} {
        allow get: if isUser(userId) && isMember();
        allow create, update: if isUser(userId)
          && isMember()
          && request.resource.data == { 'syncedAt': request.time };
      }

      match /summaryRequests/{accountId} {
        function isAccountOwner() {
          return isMember() && isUser(getAccount(accountId).ownerUserId);
        }

        // Months that are still waiting for the trigger cannot be withdrawn.
        function isValidRequest(data, stored) {
          return data.diff(stored).affectedKeys().hasOnly(['months', 'requestedAt', 'today'])
            && data.requestedAt == request.time
            && (!('today' in data) || data.today.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'))
            && isListOf(data.months, '[0-9]{4}-(0[1-9]|1[0-2])', 600)
            && data.months.hasAll(stored.get('months', []));
        }

        allow get: if isAccountOwner();
        allow create, update: if isAccountOwner()
          && isValidRequest(request.resource.data, resource == null ? {} : resource.data);
      }

      match /accounts/{accountId} {
        allow read: if isMember() || isOwnPrivateAccount(resource.data);

        match /schedules/{scheduleId} {
          allow read: if canReadRecords(getAccount(accountId));
        }

        match /transactions/{transactionId} {
          // Null for a malformed split, which makes the sum fail.
          function getSplitAmount(split) {
            return split.size() == 2 && isOptionalId(split.categoryId) && split.amountMinor > 0
              ? split.amountMinor
              : null;
          }

          // One float among the parts makes the total a float.
          function areValidSplits(splits, amountMinor) {
            let count = splits.size();
            let total = getSplitAmount(splits[0]) + getSplitAmount(splits[1])
              + (count > 2 ? getSplitAmount(splits[2]) : 0)
              + (count > 3 ? getSplitAmount(splits[3]) : 0)
              + (count > 4 ? getSplitAmount(splits[4]) : 0)
              + (count > 5 ? getSplitAmount(splits[5]) : 0)
              + (count > 6 ? getSplitAmount(splits[6]) : 0)
              + (count > 7 ? getSplitAmount(splits[7]) : 0)
              + (count > 8 ? getSplitAmount(splits[8]) : 0)
              + (count > 9 ? getSplitAmount(splits[9]) : 0);
            return count <= 10 && total is int && total == amountMinor;
          }

          function hasNoTransferFields(row) {
            return [row.transferId, row.toAccountId, row.fromAccountId] == [null, null, null];
          }

          function isValidIncomeOrExpense(row) {
            return row.amountMinor > 0
              && hasNoTransferFields(row)
              && (row.splits == null
                ? isOptionalId(row.categoryId)
                : row.categoryId == null && areValidSplits(row.splits, row.amountMinor));
          }

          function isValidTransfer(row) {
            let isOutgoing = row.fromAccountId == null;
            let otherAccountId = isOutgoing ? row.toAccountId : row.fromAccountId;
            return row.amountMinor > 0
              && (isOutgoing || row.toAccountId == null)
              && isId(otherAccountId) && otherAccountId != accountId
              && transactionId == row.transferId + (isOutgoing ? '' : '_in');
          }

          function isValidAdjustment(row) {
            return row.type == 'adjustment'
              && row.amountMinor > -getAmountLimit(row.currency)
              && hasNoTransferFields(row);
          }

          function isValidForType(row) {
            return row.type in ['expense', 'income']
              ? isValidIncomeOrExpense(row)
              : [row.categoryId, row.splits] == [null, null]
                && (row.type == 'transfer' ? isValidTransfer(row) : isValidAdjustment(row));
          }

          // All 24 fields are read by name, so the count leaves no room for an unknown one.
          // The opening balance is written by the server, with its account.
          function isValidRow(row) {
            return row.size() == 24
              && isId(transactionId)
              && transactionId != 'opening_' + accountId && row.isOpeningBalance == false
              && row.accountId == accountId
              && row.amountMinor is int && row.amountMinor < getAmountLimit(row.currency)
              && hasValidDate(row)
              && isListOf(row.tagIds, '[A-Za-z0-9_-]{1,128}', 20)
              && row.note is string && row.note.size() <= 500
              && row.isRefund in [false, row.type == 'expense']
              && row.source.matches('manual|voice|ai|schedule|import')
              && isOptionalId(row.scheduleId)
              && isOptionalId(row.checkoutId)
              && isOptionalId(row.importId)
              && isValidForType(row);
          }

          // The same batch must ask for new totals of the row's old and new month.
          function isSummaryRequested(row) {
            let summaryRequest = getAfter(getPath('summaryRequests', accountId)).data;
            return summaryRequest.requestedAt == request.time
              && row.date[0:7] in summaryRequest.months
              && (resource == null || resource.data.date[0:7] in summaryRequest.months);
          }

          function canWriteToAccount(row, account) {
            return (row.deleted || (!account.deleted && account.currency == row.currency))
              && (account.visibility == 'household'
                || (account.ownerUserId == row.ownerUserId && isSummaryRequested(row)));
          }

          function canWriteRow(row) {
            return isOwnDocument(row)
              && isValidRow(row)
              && canWriteToAccount(row, getAccount(accountId));
          }

          allow read: if canReadRecords(getAccount(accountId));
          allow create, update: if isMember() && canWriteRow(request.resource.data);
        }
      }

      match /goalContributions/{contributionId} {
        // A deleted goal still accepts contributions, so one that was queued offline does not fail.
        function isValidContribution(data) {
          return data.size() == 9
            && isId(contributionId)
            && isId(data.goalId)
            && hasValidDate(data)
            && data.amountMinor is int && data.amountMinor != 0
            && math.abs(data.amountMinor)
              < getAmountLimit(get(getPath('goals', data.goalId)).data.currency);
        }

        allow create, update: if isMember()
          && isOwnDocument(request.resource.data)
          && isValidContribution(request.resource.data);
      }

      // The membership is the only lookup, so a check-out batch can hold a whole list.
      match /shoppingItems/{changeId} {
        function isFieldChange(entry) {
          return entry.size() == 2 && isEditTime(entry.updatedAt);
        }

        function isItemName(value) {
          return value is string && value.trim().size() > 0 && value.size() <= 60;
        }

        function isQuantity(value) {
          return value is number && value > 0 && value <= 9999;
        }

        function isCount(value) {
          return value is int && value >= 0 && value <= 1000000;
        }

        function isOptionalPrice(price) {
          return price == null || (
            price.size() == 2
            && price.currency.matches('[A-Z]{3}')
            && price.amountMinor is int
            && price.amountMinor > 0 && price.amountMinor < getAmountLimit(price.currency)
          );
        }

        function areValidFields(fields) {
          return fields.keys().hasOnly([
              'name', 'qty', 'estPrice', 'checked', 'removed', 'assigneeId', 'checkoutId',
              'purchaseCount'
            ])
            && (!('name' in fields)
              || isFieldChange(fields.name) && isItemName(fields.name.value))
            && (!('qty' in fields)
              || isFieldChange(fields.qty) && isQuantity(fields.qty.value))
            && (!('estPrice' in fields)
              || isFieldChange(fields.estPrice) && isOptionalPrice(fields.estPrice.value))
            && (!('checked' in fields)
              || isFieldChange(fields.checked) && fields.checked.value is bool)
            && (!('removed' in fields)
              || isFieldChange(fields.removed) && fields.removed.value is bool)
            && (!('assigneeId' in fields)
              || isFieldChange(fields.assigneeId) && isOptionalId(fields.assigneeId.value))
            && (!('checkoutId' in fields)
              || isFieldChange(fields.checkoutId) && isOptionalId(fields.checkoutId.value))
            && (!('purchaseCount' in fields)
              || isFieldChange(fields.purchaseCount) && isCount(fields.purchaseCount.value));
        }

        function isValidChange(data) {
          return data.size() == 9
            && isId(data.itemId)
            && isId(data.listId)
            && changeId.matches(data.itemId + '_[A-Za-z0-9_-]{1,128}')
            && areValidFields(data.fields);
        }

        allow create, update: if isMember()
          && isOwnDocument(request.resource.data)
          && isValidChange(request.resource.data);
      }
    }
  }
}
