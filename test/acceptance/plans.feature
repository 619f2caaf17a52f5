Feature: Plans

  Scenario: 9. Plans mode
    Given the structure is proposed from a plan
    When I delete one package
    And I tap Approve
    Then descriptions are generated only for the remaining packages
    And each has items with a quantity and unit
