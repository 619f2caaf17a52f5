Feature: Estimate

  Scenario: 3. Estimate with items
    Given a project of 50 m² with standard lines of 2 m² × 100 and 10 m × 20
    When I open the Estimate
    Then the footer shows subtotal 400.00, contingency 40.00 and total 440.00
    And the price per m² is 8.80

  Scenario: 4. Estimate row
    Given a project of 50 m² with standard lines of 2 m² × 100 and 10 m × 20
    When I open the Estimate
    And I change the first line's quality from standard to premium
    Then its total uses the High price of 150
    And the footer shows subtotal 500.00, contingency 50.00 and total 550.00

  Scenario: 5. Project without a surface
    Given a project without a surface, with standard lines of 2 m² × 100 and 10 m × 20
    When I open the Estimate
    Then the footer shows subtotal 400.00, contingency 40.00 and total 440.00
    And the price per m² is hidden

  Scenario: 10. Device in airplane mode
    Given a project of 50 m² with standard lines of 2 m² × 100 and 10 m × 20
    When I type a chat message in airplane mode
    Then sending is disabled with an offline banner
    When I change the first line's quantity to 3
    Then the footer shows subtotal 500.00, contingency 50.00 and total 550.00
